import { convertTextToLines } from './lines/convertTextToLines';
import { parseResumeLines } from './parseResumeLines';
import type { ResumeDraft } from './resumeDraft';

/** Parses a resume in plain text or Markdown. */
export function parseResumeText(text: string, createId: () => string): ResumeDraft {
  return parseResumeLines(convertTextToLines(text), createId);
}
