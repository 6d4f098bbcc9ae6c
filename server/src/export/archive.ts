import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { getMediaFileName, type Project, type ProjectContent } from '@levelmark/core';
import { ZipArchive } from 'archiver';
import { and, eq, isNull } from 'drizzle-orm';

import { loadCompanyData } from '../company/companyData';
import { readLogo } from '../company/logo';
import type { Database } from '../database/connection';
import { getMediaFilePath } from '../media/files';
import { hasStoredFile, type MediaStorage } from '../media/storeMedia';
import { loadProjectContent } from '../projects/projectContent';
import { projectSummaries as summaries } from '../projects/schema';
import { createProjectTable, createReadingTable, generateCsv } from './tables';

const MAX_DIRECTORY_LABEL_LENGTH = 40;

interface ArchiveEntry {
  name: string;
  source: Readable;
  isCompressed?: boolean;
}

async function* loadProjects(
  database: Database,
  companyId: string,
): AsyncGenerator<ProjectContent> {
  const rows = await database
    .select({ projectId: summaries.projectId })
    .from(summaries)
    .where(and(eq(summaries.companyId, companyId), isNull(summaries.deletedAt)))
    .orderBy(summaries.sortName, summaries.projectId);
  for (const { projectId } of rows) {
    const content = await loadProjectContent(database, companyId, projectId);
    if (content) yield content;
  }
}

/** Keeps only the letters and digits of the client's name, so that it cannot form a path. */
function getDirectoryName({ clientName, id }: Project): string {
  const words = clientName.slice(0, MAX_DIRECTORY_LABEL_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...words, id].join(' ');
}

function createJsonEntry(name: string, value: object): ArchiveEntry {
  return { name, source: Readable.from(JSON.stringify(value, null, 2)) };
}

async function* generateEntries(
  storage: MediaStorage,
  companyId: string,
): AsyncGenerator<ArchiveEntry> {
  const { database, mediaDirectory } = storage;
  const companyData = await loadCompanyData(database, companyId);
  yield createJsonEntry('company.json', companyData);
  const logo = await readLogo(storage, companyId);
  if (logo) yield { name: 'logo.png', source: Readable.from(logo), isCompressed: true };

  const tables = {
    'projects.csv': createProjectTable(companyData),
    'readings.csv': createReadingTable(companyData),
  };
  for (const [name, table] of Object.entries(tables)) {
    yield { name, source: Readable.from(generateCsv(table, loadProjects(database, companyId))) };
  }

  for await (const content of loadProjects(database, companyId)) {
    const directory = `projects/${getDirectoryName(content.project)}`;
    yield createJsonEntry(`${directory}/project.json`, content);
    for (const media of content.media) {
      if (!hasStoredFile(mediaDirectory, media)) continue;
      yield {
        name: `${directory}/${media.kind}s/${getMediaFileName(media)}`,
        source: createReadStream(getMediaFilePath(mediaDirectory, media)),
        isCompressed: true,
      };
    }
  }
}

/** Appends one entry at a time, so that a slow download pauses the queries and file reads. */
async function writeEntries(
  archive: ZipArchive,
  entries: AsyncIterable<ArchiveEntry>,
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  archive.once('close', () => controller.abort());
  for await (const { name, source, isCompressed } of entries) {
    try {
      archive.append(source, { name, store: isCompressed });
      await Promise.all([finished(source), once(archive, 'entry', { signal })]);
    } finally {
      source.destroy();
    }
  }
  await archive.finalize();
}

/** Streams a ZIP archive of the company. A failure destroys the stream, which aborts the download. */
export function createCompanyArchive(storage: MediaStorage, companyId: string): Readable {
  const archive = new ZipArchive();
  writeEntries(archive, generateEntries(storage, companyId)).catch((error: unknown) => {
    archive.destroy(new Error(`Export of company ${companyId} failed`, { cause: error }));
  });
  return archive;
}
