import { resumeSchema } from '@/types/resume.types';
import { parseJson } from '@/utils/parseJson';

import { ImportError } from '../ImportError';
import type { ResumeDraft } from '../resumeDraft';
import { convertFromJsonResume } from './convertFromJsonResume';
import { jsonResumeSchema } from './jsonResumeSchema';

const exportedResumeSchema = resumeSchema.pick({
  title: true,
  templateId: true,
  style: true,
  headline: true,
  contact: true,
  summary: true,
  sections: true,
  sectionOrder: true,
});

/** Removes the code fence or the comment lines that JSON from a chat or a web page comes with. */
function unwrapJson(text: string): string {
  return text
    .trim()
    .replace(/^(?:(?:```|\/\/)[^\n]*\n\s*)+/, '')
    .replace(/```$/, '');
}

export function isJsonText(text: string): boolean {
  return /^(?:\{|\[\s*[{\]])/.test(unwrapJson(text));
}

function hasKey(value: unknown, key: string): boolean {
  return typeof value === 'object' && value !== null && key in value;
}

/** Reads the app's own JSON export or a JSON Resume. Throws `ImportError` for other text. */
export function parseResumeJson(text: string, createId: () => string): ResumeDraft {
  const value = parseJson(unwrapJson(text));
  if (value === undefined) throw new ImportError('invalidJson');

  const exportedResume = exportedResumeSchema.safeParse(value);
  if (exportedResume.success) {
    const { title, templateId, style, ...content } = exportedResume.data;
    return { content, settings: { title, templateId, style }, notes: [], doubtfulPaths: [] };
  }
  const jsonResume = jsonResumeSchema.safeParse(value);
  if (jsonResume.success) {
    return {
      content: convertFromJsonResume(jsonResume.data, createId),
      notes: [],
      doubtfulPaths: [],
    };
  }
  if (hasKey(value, 'schemaVersion')) throw new ImportError('backup');
  throw new ImportError(hasKey(value, 'sectionOrder') ? 'damaged' : 'unknownJson');
}
