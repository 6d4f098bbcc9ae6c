import { LIMITS, type Media, type PageImage, type Survey } from '@levelmark/core';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import type { PickedDocument } from '../../../services/adapters/pickers';
import { renderPdfPages } from '../../../services/api/endpoints';
import { useMediaService, useServices, useSyncStatus } from '../../../services/hooks';
import { pickRecoverablePhotos } from '../../../services/media/photoRecovery';
import { reportError } from '../../../services/reportError';
import { describePdfError, IMPORT_FAILURES, type ImportFailure } from './importFailures';

export type UnderlaySource = 'camera' | 'library' | 'pdf';

export type ImportState =
  | { status: 'idle' }
  | { status: 'loading'; message: string }
  | { status: 'choosingPage'; document: PickedDocument; pages: PageImage[] }
  | { status: 'failed'; failure: ImportFailure };

export interface UnderlayImport {
  state: ImportState;
  importFromSource: (source: UnderlaySource) => void;
  importPdfPage: (document: PickedDocument, pageNumber: number) => void;
  cancelImport: () => void;
}

const IDLE_STATE: ImportState = { status: 'idle' };

function createFailedState(failure: ImportFailure): ImportState {
  return { status: 'failed', failure };
}

/** Turns a photo or a PDF page into a media record. Each step resolves to the next state. */
export function useUnderlayImport(
  { id: surveyId, projectId }: Survey,
  onImport: (media: Media) => void,
): UnderlayImport {
  const {
    cameraPermission,
    crashReporter,
    documentPicker,
    fileSystem,
    imagePicker,
    keyValueStore,
  } = useAdapters();
  const { httpClient } = useServices();
  const mediaService = useMediaService();
  const { isOnline } = useSyncStatus();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef<AbortController>(null);
  const handleImport = useLatestCallback(onImport);
  const isLoading = state.status === 'loading';

  // Leaving the screen cancels only a step that is loading. An unmount while a picker is open
  // means that Android recreated the activity, and the picker's result must still be saved.
  useEffect(() => {
    const controller = controllerRef.current;
    return isLoading ? () => controller?.abort() : undefined;
  }, [isLoading]);

  const importImage = async (
    uri: string | undefined,
    signal: AbortSignal,
  ): Promise<ImportState> => {
    if (uri === undefined) return IDLE_STATE;
    setState({ status: 'loading', message: 'Preparing the image' });
    const media = await mediaService.importImage(projectId, 'underlay', uri);
    if (signal.aborted) await mediaService.discardFile(media);
    else handleImport(media);
    return IDLE_STATE;
  };

  const importPhoto = async (
    openPicker: () => Promise<string[]>,
    signal: AbortSignal,
  ): Promise<ImportState> => {
    const target = { mediaKind: 'underlay', projectId, surveyId } as const;
    const [uri] = await pickRecoverablePhotos(keyValueStore, target, openPicker);
    return importImage(uri, signal);
  };

  const importPdf = async (
    document: PickedDocument,
    signal: AbortSignal,
    pageNumber?: number,
  ): Promise<ImportState> => {
    setState({
      status: 'loading',
      message: pageNumber ? `Opening page ${pageNumber}` : 'Opening the PDF',
    });
    const body = await fileSystem.createUploadBody(document);
    const result = await renderPdfPages(httpClient, body, { pageNumber, signal }).catch(
      describePdfError,
    );
    if (!('pages' in result)) return createFailedState(result);
    if (result.pages.length > 1) return { status: 'choosingPage', document, pages: result.pages };
    return importImage(result.pages[0]?.dataUri, signal);
  };

  const sourceSteps: Record<UnderlaySource, (signal: AbortSignal) => Promise<ImportState>> = {
    camera: async (signal) => {
      if (!(await cameraPermission.requestAccess()))
        return createFailedState(IMPORT_FAILURES.cameraDenied);
      return importPhoto(() => imagePicker.takePhoto(), signal);
    },
    library: (signal) => importPhoto(() => imagePicker.pickPhotos(1), signal),
    pdf: async (signal) => {
      if (!isOnline) return createFailedState(IMPORT_FAILURES.offline);
      const document = await documentPicker.pickPdf();
      if (!document) return IDLE_STATE;
      if ((document.byteCount ?? 0) > LIMITS.uploadBytes)
        return createFailedState(IMPORT_FAILURES.tooLarge);
      return importPdf(document, signal);
    },
  };

  const runStep = async (step: (signal: AbortSignal) => Promise<ImportState>): Promise<void> => {
    const controller = new AbortController();
    controllerRef.current = controller;
    const nextState = await step(controller.signal).catch((error: unknown) => {
      reportError(crashReporter, 'importUnderlay', error);
      return createFailedState(IMPORT_FAILURES.unreadable);
    });
    if (!controller.signal.aborted) setState(nextState);
  };

  return {
    state,
    importFromSource: (source) => void runStep(sourceSteps[source]),
    importPdfPage: (document, pageNumber) =>
      void runStep((signal) => importPdf(document, signal, pageNumber)),
    cancelImport: () => {
      controllerRef.current?.abort();
      setState(IDLE_STATE);
    },
  };
}
