import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const TIMEOUT_MILLISECONDS = 300_000;

test(
  'three simulated devices converge without loss',
  async () => {
    const { stdout } = await promisify(execFile)(
      'npm',
      ['run', 'stress', '--', '--suite', 'sync', '--seed', '1', '--runs', '3'],
      { cwd: path.join(__dirname, '..') },
    );

    expect(stdout).toContain(' 0 diverged devices\n  0 lost field edits\n  0 resurrected records');
  },
  TIMEOUT_MILLISECONDS,
);
