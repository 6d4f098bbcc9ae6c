import type { SyncedRecord } from '../records/syncedRecord';

/**
 * Copies the undeleted `records` of a project under new ids. A prefix keeps the ids that derive
 * from a survey's id consistent. References to media that `records` lacks are dropped.
 */
export function copyProjectRecords(
  records: readonly SyncedRecord[],
  idPrefix: string,
): SyncedRecord[] {
  const retainedRecords = records.filter(({ deleted }) => !deleted);
  const retainedIds = new Set(retainedRecords.map(({ id }) => id));
  const mapId = (id: string): string => idPrefix + id;

  function mapReferences(record: SyncedRecord): SyncedRecord[] {
    switch (record.recordType) {
      case 'project':
        return [{ ...record, deletedAt: undefined, isPurged: undefined }];
      case 'survey':
        return [{ ...record, seriesId: mapId(record.seriesId) }];
      case 'planItem':
        return [
          { ...record, originalCrackId: record.originalCrackId && mapId(record.originalCrackId) },
        ];
      case 'reading':
        return [{ ...record, correctionId: record.correctionId && mapId(record.correctionId) }];
      case 'photoPin':
        return [
          { ...record, mediaIds: record.mediaIds.filter((id) => retainedIds.has(id)).map(mapId) },
        ];
      case 'media':
        return [{ ...record, remoteUrl: undefined }];
      case 'plan': {
        const { underlay } = record;
        return [
          {
            ...record,
            underlay:
              underlay && retainedIds.has(underlay.mediaId)
                ? { ...underlay, mediaId: mapId(underlay.mediaId) }
                : undefined,
          },
        ];
      }
      case 'report':
        if (!retainedIds.has(record.mediaId)) return [];
        return [
          {
            ...record,
            mediaId: mapId(record.mediaId),
            surveyIds: record.surveyIds.map(mapId),
            shareToken: undefined,
            shareExpiresAt: undefined,
            revoked: false,
          },
        ];
      default:
        return [record];
    }
  }

  return retainedRecords.flatMap(mapReferences).map((record) => ({
    ...record,
    id: mapId(record.id),
    projectId: mapId(record.projectId),
    ...('surveyId' in record && { surveyId: mapId(record.surveyId) }),
  }));
}
