import type { ProjectContent, Report, ReportChoices } from '@levelmark/core';
import { delay } from 'es-toolkit';
import { useRef, useState } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { getErrorMessage } from '../../../services/api/requestErrors';
import { useCompanyData, useMediaService, useSaveRecords } from '../../../services/hooks';
import { printReport } from '../../../services/report/printReport';
import { loadReportImages, type ReportImages } from '../../../services/report/reportImages';
import { reportError } from '../../../services/reportError';

const PRINTING_PROGRESS_FRACTION = 0.8;
// Layout blocks the JavaScript thread, so the progress must be drawn before it starts.
const RENDER_DELAY_MS = 50;

type GeneratorState =
  | { status: 'idle' }
  | { status: 'failed'; message: string }
  | { status: 'running'; step: string; fraction: number }
  | { status: 'imagesMissing'; images: ReportImages; resume: () => void };

interface ReportGenerator {
  state: GeneratorState;
  generateReport: (choices: ReportChoices) => Promise<void>;
  cancelReport: () => void;
}

export function useReportGenerator(
  content: ProjectContent,
  onGenerated: (report: Report) => void,
): ReportGenerator {
  const adapters = useAdapters();
  const mediaService = useMediaService();
  const companyData = useCompanyData();
  const saveRecords = useSaveRecords();
  const [state, setState] = useState<GeneratorState>({ status: 'idle' });
  const abortControllerRef = useRef<AbortController>(null);
  const dependencies = { adapters, mediaService };

  async function saveReport(
    choices: ReportChoices,
    images: ReportImages,
    signal: AbortSignal,
  ): Promise<void> {
    setState({ status: 'running', step: 'Making the PDF', fraction: PRINTING_PROGRESS_FRACTION });
    await delay(RENDER_DELAY_MS);
    try {
      const { report, media } = await printReport(dependencies, {
        content,
        companyData,
        choices,
        ...images,
      });
      // The printer cannot be interrupted, so a cancelled job still produces a file.
      if (!signal.aborted && saveRecords([media, report])) onGenerated(report);
      else await mediaService.discardFile(media);
      if (!signal.aborted) setState({ status: 'idle' });
    } catch (error) {
      reportError(adapters.crashReporter, 'printReport', error);
      if (!signal.aborted) setState({ status: 'failed', message: getErrorMessage(error) });
    }
  }

  function cancelReport(): void {
    abortControllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  async function generateReport(choices: ReportChoices): Promise<void> {
    cancelReport();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ status: 'running', step: 'Getting ready', fraction: 0 });
    const images = await loadReportImages(dependencies, {
      content,
      choices,
      company: companyData.company,
      signal,
      onProgress: (photoIndex, photoCount) =>
        setState({
          status: 'running',
          step: `Adding photo ${photoIndex + 1} of ${photoCount}`,
          fraction: (PRINTING_PROGRESS_FRACTION * photoIndex) / photoCount,
        }),
    });
    if (signal.aborted) return;
    if (images.isLogoMissing || images.missingPhotos.length > 0) {
      setState({
        status: 'imagesMissing',
        images,
        resume: () => void saveReport(choices, images, signal),
      });
      return;
    }
    await saveReport(choices, images, signal);
  }

  return { state, generateReport, cancelReport };
}
