import { spawnSync } from 'node:child_process';

/** The path in `CHROMIUM_PATH`, or else that of the first of `commandNames` that is on PATH. */
export function findChromium(commandNames = ['chromium']): string {
  const path =
    process.env.CHROMIUM_PATH ??
    spawnSync('which', commandNames, { encoding: 'utf8' }).stdout.split('\n')[0];
  if (!path)
    throw new Error(`CHROMIUM_PATH is unset and PATH has no ${commandNames.join(' or ')}.`);
  return path;
}

/** Prefers the headless shell, because the full browser starts its own UI for every test. */
export function findTestChromium(): string {
  return findChromium(['chromium-headless-shell', 'chromium']);
}
