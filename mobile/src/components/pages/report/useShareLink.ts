import {
  findReportMedia,
  type ProjectContent,
  type Report,
  type ShareResponse,
} from '@levelmark/core';
import { useEffect, useEffectEvent, useState } from 'react';

import { getErrorMessage, isConnectionError } from '../../../services/api/requestErrors';
import { useMediaService, useServices, useSyncNow } from '../../../services/hooks';
import { postShareLink } from '../../../services/api/endpoints';
import { NOT_UPLOADED_MESSAGE } from './useReportActions';

type ShareLinkState =
  | { status: 'loading' | 'offline' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; link: ShareResponse };

/** Uploads `report` if the server lacks it, and requests its link, when the caller mounts. */
export function useShareLink(
  report: Report,
  content: ProjectContent,
): { state: ShareLinkState; retry: () => void } {
  const { httpClient } = useServices();
  const mediaService = useMediaService();
  const syncNow = useSyncNow();
  const [state, setState] = useState<ShareLinkState>({ status: 'loading' });

  const loadLink = useEffectEvent(async (): Promise<ShareLinkState> => {
    const media = findReportMedia(report, content);
    if (!media) return { status: 'failed', message: NOT_UPLOADED_MESSAGE };
    try {
      if (media.remoteUrl === undefined) await mediaService.uploadNow(media);
      const link = await postShareLink(httpClient, report.id);
      void syncNow();
      return { status: 'ready', link };
    } catch (error) {
      return isConnectionError(error)
        ? { status: 'offline' }
        : { status: 'failed', message: getErrorMessage(error) };
    }
  });

  useEffect(() => {
    if (state.status === 'loading') void loadLink().then(setState);
  }, [state.status]);

  return { state, retry: () => setState({ status: 'loading' }) };
}
