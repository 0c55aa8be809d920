import type { IconName } from '@/components/common';
import type { Tone } from '@/config/theme';
import type { SyncStatus } from '@/store/syncStore';

export const SYNC_APPEARANCE: Record<SyncStatus, { label: string; icon: IconName; tone: Tone }> = {
  pending: { label: 'Waiting to sync', icon: 'cloud-upload-outline', tone: 'neutral' },
  syncing: { label: 'Syncing…', icon: 'cloud-sync-outline', tone: 'blue' },
  synced: { label: 'Synced', icon: 'cloud-check-outline', tone: 'green' },
  partial: { label: 'Partly synced', icon: 'cloud-alert-outline', tone: 'orange' },
  failed: { label: 'Not synced', icon: 'cloud-alert-outline', tone: 'red' },
  off: { label: 'Sync is off', icon: 'cloud-off-outline', tone: 'neutral' },
  otherAccount: { label: 'Sync is paused', icon: 'cloud-question-outline', tone: 'orange' },
};
