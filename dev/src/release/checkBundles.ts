import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { glob, readFile } from 'node:fs/promises';

import { z } from 'zod';

import { ACCOUNTS } from '../accounts';
import { runExpo } from './runExpo';

const BUNDLE_PATTERNS = [
  'mobile/dist/**/ios/*.hbc',
  'mobile/dist/**/android/*.hbc',
  'server/dist/**/*.js',
  'web/dist/**/*.js',
];
const DEV_TEXTS = [
  ...Object.values(ACCOUNTS).flatMap(({ email, password }) => [email, password]),
  'createFake',
  'createMemoryApi',
  '/dev/print',
  'Pecan Hollow',
];
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function listFiles(pattern: string): Promise<string[]> {
  const paths: string[] = [];
  for await (const path of glob(pattern)) paths.push(path);
  assert(paths.length > 0, `No file matches ${pattern}`);
  return paths;
}

/** Builds every production bundle, and asserts that none holds a fake or a test login. */
export async function checkBundles(): Promise<void> {
  execFileSync('npm', ['run', 'build'], { stdio: 'inherit' });
  runExpo(['export', '--source-maps'], { EXPO_PUBLIC_API_URL: 'https://levelmark.example' });

  for (const path of (await Promise.all(BUNDLE_PATTERNS.map(listFiles))).flat()) {
    const bundle = await readFile(path);
    const devText = DEV_TEXTS.find((text) => bundle.includes(text));
    assert(devText === undefined, `${path} contains "${devText ?? ''}"`);
  }
  for (const path of await listFiles('mobile/dist/**/*.map')) {
    const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(path, 'utf8')));
    const devSources = sources.filter((source) => /^[./]*\/dev\//.test(source));
    assert.deepEqual(devSources, [], `${path} includes ${devSources.join(', ')}`);
  }
}
