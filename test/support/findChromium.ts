import { execFileSync } from 'node:child_process';

/** Returns `CHROMIUM_PATH`, or the path of the installed Chromium or Chrome. */
export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync(
      'sh',
      ['-c', 'command -v chromium || command -v chromium-browser || command -v google-chrome'],
      { encoding: 'utf8' },
    ).trim()
  );
}
