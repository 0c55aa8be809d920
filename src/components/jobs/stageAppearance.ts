import type { IconName } from '@/components/common';
import type { Tone } from '@/config/theme';
import type { JobStage } from '@/types/job.types';

export const STAGE_APPEARANCES: Record<JobStage, { icon: IconName; tone: Tone }> = {
  wishlist: { icon: 'bookmark-outline', tone: 'teal' },
  applied: { icon: 'send-outline', tone: 'blue' },
  interview: { icon: 'forum-outline', tone: 'orange' },
  offer: { icon: 'trophy-outline', tone: 'green' },
  rejected: { icon: 'close-circle-outline', tone: 'red' },
};
