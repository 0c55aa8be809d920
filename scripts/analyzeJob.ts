import { readFile } from 'node:fs/promises';

import { extractJobKeywords } from '@/domain/keywords/extractJobKeywords';
import { decodeText } from '@/services/documents/decodeText';
import { getErrorMessage } from '@/utils/getErrorMessage';

const USAGE = 'Usage: npm run --silent analyze:job -- <file>...';

/** Prints one JSON line for each readable file, and reports the others on standard error. */
async function analyzeFiles(files: readonly string[]): Promise<void> {
  for (const file of files) {
    try {
      const keywords = extractJobKeywords(decodeText(await readFile(file)));
      console.log(JSON.stringify({ file, keywords: keywords.map(({ term }) => term) }));
    } catch (error) {
      console.error(`${file}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
}

const files = process.argv.slice(2);
if (files.length > 0) {
  void analyzeFiles(files);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
