// Usage: npm run screenshots -- [--output DIRECTORY] [--grep PATTERN] [--workers COUNT]
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const { values } = parseArgs({
  options: {
    output: { type: 'string', default: 'screenshots' },
    grep: { type: 'string', default: '.' },
    workers: { type: 'string', default: '75%' },
  },
});
const outputDirectory = path.resolve(process.env.INIT_CWD ?? '.', values.output);
const { status } = spawnSync(
  'npx',
  [
    'playwright',
    'test',
    '--project',
    'screenshots',
    '--grep',
    values.grep,
    '--workers',
    values.workers,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: outputDirectory },
  },
);
process.exit(status ?? 1);
