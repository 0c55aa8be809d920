import type { Resume, ResumeContent } from '@/types/resume.types';

import type { Paragraph } from './documentLine';

/** Text that the parser could not assign. The user places or discards it. */
export interface ImportNote {
  id: string;
  /** The heading that was not recognised. Empty for text that had none. */
  heading: string;
  text: string;
  paragraphs: Paragraph[];
}

/** The result of an import before the user has reviewed it. */
export interface ResumeDraft {
  content: ResumeContent;
  /** Present when the file is the app's own JSON export. */
  settings?: Pick<Resume, 'title' | 'templateId' | 'style'>;
  notes: ImportNote[];
  /** The `formatFieldPath` of each field that the user should check. */
  doubtfulPaths: string[];
}
