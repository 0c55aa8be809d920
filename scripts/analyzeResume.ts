import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { getTemplate } from '@/data/templates';
import { calculateAtsReport } from '@/domain/scoring/calculateAtsReport';
import { createReportRecord } from '@/domain/scoring/createReportRecord';
import { decodeText } from '@/services/documents/decodeText';
import { getErrorMessage } from '@/utils/getErrorMessage';

import { readResumeFile } from './readResumeFile';

const USAGE = 'Usage: npm run --silent analyze:resume -- [--job <file>] <file>...';

interface Posting {
  id: string;
  description: string;
}

async function analyzeFile(file: string, job?: Posting): Promise<object> {
  try {
    const { resume, unsortedText } = await readResumeFile(file);
    const now = new Date();
    const scoreReport = calculateAtsReport(resume, getTemplate(resume.templateId), job, now);
    const report = createReportRecord(
      scoreReport,
      { resumeId: resume.id, jobId: job?.id ?? null },
      now,
    );
    return { file, resume, unsortedText, report };
  } catch (error) {
    return { file, error: getErrorMessage(error) };
  }
}

async function analyzeFiles(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { job: { type: 'string' } },
  });
  if (files.length === 0) throw new Error('At least one resume file is required.');
  const job =
    values.job === undefined
      ? undefined
      : { id: randomUUID(), description: decodeText(await readFile(values.job)) };
  for (const file of files)
    process.stdout.write(`${JSON.stringify(await analyzeFile(file, job))}\n`);
}

// pdfjs prints its warnings with `console.log`, and stdout must hold only the JSON lines.
console.log = console.error;

analyzeFiles().catch((error: unknown) => {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = 2;
});
