import { renewDatabaseEpoch } from '../database/epoch';
import type { ServerDependencies } from '../dependencies';
import { markMissingFiles } from '../media/missingFiles';

/**
 * Makes devices send again the records and files that a restored backup lacks.
 * Returns the number of media records whose file is missing.
 */
export async function finishRestore(dependencies: ServerDependencies): Promise<number> {
  const missingFileCount = await markMissingFiles(dependencies);
  await renewDatabaseEpoch(dependencies.database);
  return missingFileCount;
}
