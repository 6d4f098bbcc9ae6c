import type { Media } from '@levelmark/core';
import { useEffect, useEffectEvent, useState } from 'react';

import type { MediaService } from '../media/mediaService';
import { getUploadState, type UploadState } from '../store/entry';
import { findEntry } from '../store/partitions';
import { useMemberSession, useReplicaSelector } from './sessionHooks';

interface MediaFile {
  /** Undefined while loading, and when the file is neither on the device nor downloadable. */
  uri?: string;
  isLoading: boolean;
  uploadState: UploadState;
}

export function useMediaService(): MediaService {
  return useMemberSession().mediaService;
}

/** A file that could not be loaded is requested again after each sync. */
export function useMediaFile(media: Media | undefined): MediaFile {
  const mediaService = useMediaService();
  const [result, setResult] = useState<{ mediaId?: string; uri?: string }>({});
  const mediaId = media?.id;
  const isLoading = mediaId !== undefined && result.mediaId !== mediaId;
  const uri = result.mediaId === mediaId ? result.uri : undefined;
  const retryKey = useReplicaSelector(({ checkpoint }) =>
    isLoading || uri ? undefined : checkpoint.lastSyncedAt,
  );
  const uploadState = useReplicaSelector(({ records }) => {
    const entry = media && findEntry(records, media);
    return entry ? getUploadState(entry) : 'pending';
  });
  const findUri = useEffectEvent(
    async () => media && mediaService.getUri(media).catch(() => undefined),
  );

  useEffect(() => {
    if (uri) return undefined;
    let isCurrent = true;
    void findUri().then((foundUri) => {
      if (isCurrent) setResult({ mediaId, uri: foundUri });
    });
    return () => {
      isCurrent = false;
    };
  }, [mediaId, uri, retryKey]);

  return { uri, isLoading, uploadState };
}
