import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';

import { DEFAULT_TEMPLATE_ID, getTemplate } from '@/data/templates';
import { createDefaultStyle } from '@/domain/editing/defaultStyle';
import { createResume } from '@/domain/editing/resumeFactories';
import { createImportTitle } from '@/domain/parsing/createImportTitle';
import { ImportError, assertImportableSize } from '@/domain/parsing/ImportError';
import { importResumeFile } from '@/services/documents/importResume';
import type { Resume } from '@/types/resume.types';

function rejectUnreadableFile(cause: unknown): never {
  throw new ImportError('unreadable', { cause });
}

/** Imports the file at `path` as the app does. Rejects with `ImportError` when it cannot be read. */
export async function readResumeFile(
  path: string,
): Promise<{ resume: Resume; unsortedText: string }> {
  assertImportableSize((await stat(path).catch(rejectUnreadableFile)).size);
  const bytes = await readFile(path).catch(rejectUnreadableFile);
  const draft = await importResumeFile(bytes, { createId: randomUUID });
  const options = {
    templateId: DEFAULT_TEMPLATE_ID,
    style: createDefaultStyle(getTemplate(DEFAULT_TEMPLATE_ID), null),
    ...draft.settings,
    title: createImportTitle(draft),
    content: draft.content,
  };
  return {
    resume: createResume(options, { createId: randomUUID, getNow: () => new Date() }),
    unsortedText: draft.notes.map(({ heading, text }) => `${heading}\n${text}`.trim()).join('\n\n'),
  };
}
