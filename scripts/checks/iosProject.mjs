// Usage: node scripts/checks/iosProject.mjs
// Generates the Xcode project in a temporary copy, and checks what a device build depends on.
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules'];
const APP_TARGET = 'SoloCRM';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** The app asks for calendar and contacts access only. Notifications need no description. */
const EXPECTED_PERMISSION_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSContactsUsageDescription',
];

const { bundleIdentifier } = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'app.json'), 'utf8'))
  .expo.ios;
const appGroup = `group.${bundleIdentifier}`;

function runPackageCommand(directory, command, parameters) {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', command), parameters, {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

function generateProject(directory) {
  for (const name of PREBUILD_INPUTS)
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runPackageCommand(directory, 'expo', ['prebuild', '--platform', 'ios', '--no-install']);
}

function readTargetFile(directory, target, fileName) {
  return readFileSync(path.join(directory, 'ios', target, fileName), 'utf8');
}

function readPropertyList(directory, target, fileName) {
  return { ...plist.default.parse(readTargetFile(directory, target, fileName)) };
}

const readInfo = (directory, target) => readPropertyList(directory, target, 'Info.plist');
const readEntitlements = (directory, target) =>
  readPropertyList(directory, target, `${target}.entitlements`);

function checkWidgetTarget(directory) {
  const project = IOSConfig.XcodeUtils.getPbxproj(directory);
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET);
  assert.match(target.productType, /app-extension/);
  assert.equal(
    readInfo(directory, WIDGET_TARGET).NSExtension.NSExtensionPointIdentifier,
    'com.apple.widgetkit-extension',
  );
  assert.match(
    readTargetFile(directory, WIDGET_TARGET, 'DueTodayWidget.swift'),
    /supportedFamilies\(\[\.systemSmall, \.systemMedium, \.systemLarge\]\)/,
  );
}

function checkAppGroup(directory) {
  for (const target of [APP_TARGET, WIDGET_TARGET]) {
    assert.deepEqual(readEntitlements(directory, target)[APP_GROUPS_KEY], [appGroup]);
    assert.equal(readInfo(directory, target).ExpoWidgetsAppGroupIdentifier, appGroup);
  }
}

function checkEntitlements(directory) {
  assert.deepEqual(readEntitlements(directory, APP_TARGET), {
    'aps-environment': 'development',
    'com.apple.developer.icloud-container-identifiers': [`iCloud.${bundleIdentifier}`],
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.ubiquity-kvstore-identifier': `$(TeamIdentifierPrefix)${bundleIdentifier}`,
    [APP_GROUPS_KEY]: [appGroup],
  });
}

function checkBackgroundModes(directory) {
  assert.deepEqual(readInfo(directory, APP_TARGET).UIBackgroundModes, ['remote-notification']);
}

function checkPermissionStrings(directory) {
  const info = readInfo(directory, APP_TARGET);
  const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), EXPECTED_PERMISSION_KEYS);
  for (const key of keys)
    assert.match(info[key], /^Solo CRM /, `${key} has a plugin's default text`);
}

function checkLinkScheme(directory) {
  const { CFBundleURLTypes } = readInfo(directory, APP_TARGET);
  const schemes = CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  assert.ok(schemes.includes('solocrm'), `CFBundleURLSchemes lacks solocrm: ${schemes}`);
}

function checkAutolinking(directory) {
  const output = runPackageCommand(directory, 'expo-modules-autolinking', [
    'resolve',
    '--platform',
    'apple',
    '--json',
  ]);
  const localModule = JSON.parse(output).modules.find(({ pods }) =>
    pods.some(({ podName }) => podName === 'CloudSync'),
  );
  assert.ok(localModule, 'Autolinking does not resolve modules/cloud-sync');
  assert.deepEqual(
    localModule.modules.map((module) => module.class),
    ['CloudSyncModule'],
  );
  assert.deepEqual(localModule.appDelegateSubscribers, ['CloudSyncAppDelegateSubscriber']);
}

const CHECKS = {
  'widget target': checkWidgetTarget,
  'app group': checkAppGroup,
  entitlements: checkEntitlements,
  'background modes': checkBackgroundModes,
  'permission strings': checkPermissionStrings,
  'link scheme': checkLinkScheme,
  autolinking: checkAutolinking,
};

const directory = mkdtempSync(path.join(tmpdir(), 'solo-crm-ios-'));
try {
  generateProject(directory);
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      runCheck(directory);
      console.log(`iOS project, ${name}: ok`);
    } catch (error) {
      console.error(`iOS project, ${name}: ${error.message}`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(directory, { recursive: true, force: true });
}
