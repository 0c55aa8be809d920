import { execFileSync } from 'node:child_process';

/** The path in `CHROMIUM_PATH`, or else that of the `chromium` on PATH. */
export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}
