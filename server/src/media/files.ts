import { randomUUID } from 'node:crypto';
import { glob, mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { getMediaFileName, type Media } from '@levelmark/core';
import { millisecondsInDay } from 'date-fns/constants';

// On the media volume, so that a finished upload is moved by an atomic rename.
const TEMPORARY_DIRECTORY_NAME = 'incoming';
const TEMPORARY_FILE_LIFETIME_MS = millisecondsInDay;

/** The directory of all stored files, without unfinished uploads. */
export function getCompaniesDirectory(mediaDirectory: string): string {
  return join(mediaDirectory, 'companies');
}

export function getProjectDirectory(
  mediaDirectory: string,
  { companyId, projectId }: Pick<Media, 'companyId' | 'projectId'>,
): string {
  return join(getCompaniesDirectory(mediaDirectory), companyId, projectId);
}

export function getMediaFilePath(mediaDirectory: string, media: Media): string {
  return join(getProjectDirectory(mediaDirectory, media), getMediaFileName(media));
}

/** Gives `operation` an unused path, and removes the file if it is still there afterwards. */
export async function withTemporaryFile<Result>(
  mediaDirectory: string,
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = join(mediaDirectory, TEMPORARY_DIRECTORY_NAME, `${Date.now()}-${randomUUID()}`);
  await mkdir(dirname(path), { recursive: true });
  try {
    return await operation(path);
  } finally {
    await rm(path, { force: true });
  }
}

/** Renames a file and flushes the directory entry, so that it survives a power loss. */
export async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  await mkdir(dirname(targetPath), { recursive: true });
  await rename(sourcePath, targetPath);
  // Windows cannot flush a directory.
  if (process.platform === 'win32') return;
  const directory = await open(dirname(targetPath));
  await directory.sync().finally(() => directory.close());
}

/** Removes the unfinished uploads of a killed instance. A file's name starts with its creation time. */
export async function deleteStaleTemporaryFiles(
  mediaDirectory: string,
  nowMs: number,
): Promise<void> {
  const directory = join(mediaDirectory, TEMPORARY_DIRECTORY_NAME);
  for await (const fileName of glob('*', { cwd: directory })) {
    const ageMs = nowMs - Number.parseInt(fileName, 10);
    if (ageMs > TEMPORARY_FILE_LIFETIME_MS) await rm(join(directory, fileName), { force: true });
  }
}
