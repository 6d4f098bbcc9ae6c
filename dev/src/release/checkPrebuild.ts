import assert from 'node:assert/strict';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { runExpo } from './runExpo';

const PROJECT_DIRECTORY = resolve('artifacts/prebuild');
const PROJECT_ENTRIES = [
  'package.json',
  'app.json',
  'app.config.ts',
  'assets',
  'plugins',
  'modules',
];
const EXPECTED_IOS_USAGES = ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

function readProjectFile(path: string): Promise<string> {
  return readFile(join(PROJECT_DIRECTORY, path), 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, name = '']) => name).sort();
}

/** Prebuilds a copy, so that a developer's own native projects stay as they are. */
async function prebuildCopy(): Promise<void> {
  await rm(PROJECT_DIRECTORY, { recursive: true, force: true });
  for (const entry of PROJECT_ENTRIES)
    await cp(join('mobile', entry), join(PROJECT_DIRECTORY, entry), { recursive: true });
  await writeFile(join(PROJECT_DIRECTORY, 'firebase.json'), '{}');
  await writeFile(
    join(PROJECT_DIRECTORY, 'firebase.plist'),
    '<plist version="1.0"><dict/></plist>',
  );
  runExpo(['prebuild', PROJECT_DIRECTORY, '--no-install'], {
    GOOGLE_SERVICES_JSON: './firebase.json',
    GOOGLE_SERVICE_INFO_PLIST: './firebase.plist',
  });
}

/** Asserts that the config plugins wrote their changes, and no permission that the app does not use. */
export async function checkPrebuild(): Promise<void> {
  await prebuildCopy();
  assert.match(
    await readProjectFile('ios/Levelmark/AppDelegate.swift'),
    /import FirebaseCore.*FirebaseApp\.configure\(\)/s,
  );
  assert.match(await readProjectFile('ios/GoogleService-Info.plist'), /<plist/);
  assert.match(await readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=/m);
  assert.deepEqual(
    listMatches(await readProjectFile('ios/Levelmark/Info.plist'), /NS(\w+)UsageDescription/g),
    EXPECTED_IOS_USAGES,
  );
  assert.deepEqual(
    listMatches(
      await readProjectFile('android/app/src/main/AndroidManifest.xml'),
      /permission\.(\w+)"(?![^>]*tools:node="remove")/g,
    ),
    EXPECTED_ANDROID_PERMISSIONS,
  );
}
