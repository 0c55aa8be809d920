import { readdirSync } from 'node:fs';

import { getErrorMessage } from '@/utils/getErrorMessage';

import { runInHermes } from './runInHermes';

const CHECK_DIRECTORY = 'scripts/hermes/checks';

/** Runs the checks whose file name contains `filter`. A check throws on a wrong result. */
async function runChecks(filter = ''): Promise<void> {
  const fileNames = readdirSync(CHECK_DIRECTORY).filter(
    (name) => name.endsWith('.check.ts') && name.includes(filter),
  );
  let failedCount = 0;
  for (const fileName of fileNames) {
    try {
      await runInHermes(`${CHECK_DIRECTORY}/${fileName}`);
      console.log(`ok ${fileName}`);
    } catch (error) {
      failedCount++;
      console.log(`FAILED ${fileName}\n${getErrorMessage(error)}`);
    }
  }
  console.log(`hermes: ${fileNames.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0 || fileNames.length === 0) process.exitCode = 1;
}

void runChecks(process.argv[2]);
