// Runs every static check, and exits with 1 if any failed.
import { spawnSync } from 'node:child_process';

const CHECKS = {
  Format: 'npx prettier --check --log-level warn .',
  Lint: 'npx eslint --max-warnings 0 .',
  Types: 'npx tsc --noEmit',
  'Import boundaries': 'npx depcruise index.ts src dev/index.tsx',
  'Dead code': 'npx knip',
  'iOS bundle': 'node scripts/checks/iosBundle.mjs',
  'Generated iOS project': 'node scripts/checks/iosProject.mjs',
  'Swift syntax': 'npx ast-grep scan --rule scripts/checks/swift-syntax.yml modules',
};

const failedNames = Object.keys(CHECKS).filter((name) => {
  console.log(`\n▶ ${name}`);
  return spawnSync(CHECKS[name], { shell: true, stdio: 'inherit' }).status !== 0;
});

console.log(
  failedNames.length === 0 ? '\nAll checks passed.' : `\nFailed checks: ${failedNames.join(', ')}`,
);
process.exit(failedNames.length === 0 ? 0 : 1);
