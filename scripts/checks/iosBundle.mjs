// Compiles the production entry to Hermes bytecode, and checks that it holds no development module.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEVELOPMENT_MODULE =
  /^\/?(dev|test|bench)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom)\//;
// The Hermes compiler has no Linux build for Arm.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'solo-crm-ios-'));
try {
  const exportOptions = [
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeOptions,
  ];
  execFileSync('npm', ['run', '--silent', 'expo', '--', 'export', ...exportOptions], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const bundleDirectory = path.join(outputDirectory, '_expo/static/js/ios');
  const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'));
  const modulePaths = sources.map((source) => source.replace(process.cwd(), ''));

  assert(
    modulePaths.some((modulePath) => /^\/?src\/device\/services\.ts$/.test(modulePath)),
    'The bundle lacks src/device/services.ts',
  );
  assert.deepEqual(
    modulePaths.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath)),
    [],
  );
  console.log(`The bundle holds ${modulePaths.length} modules, none from dev/ or test/.`);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
