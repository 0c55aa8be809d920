import type { IconName } from '@/components/common';
import type { DocumentKind } from '@/types/document.types';

export const DOCUMENT_ICONS: Record<DocumentKind, IconName> = {
  coverLetter: 'email-edit-outline',
  summary: 'text-box-edit-outline',
  questions: 'chat-question-outline',
  skillGap: 'stairs-up',
};
