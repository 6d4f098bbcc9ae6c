import {
  buildReadingsCsv,
  getReadingsCsvFileName,
  type Project,
  type SurveyContent,
} from '@levelmark/core';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useUnits } from '../../../services/hooks';
import { reportError } from '../../../services/reportError';
import { showErrorToast } from '../../common/toast';

/** Returns a function that passes the readings of `content` to the share sheet as CSV. It never rejects. */
export function useExportReadings(project: Project, content: SurveyContent): () => Promise<void> {
  const { fileSystem, sharing, crashReporter } = useAdapters();
  const units = useUnits();
  return async () => {
    try {
      const fileName = getReadingsCsvFileName(project, content.survey);
      const uri = await fileSystem.writeTemporaryFile(fileName, buildReadingsCsv(content, units));
      await sharing.shareFile({ uri, fileName, contentType: 'text/csv' });
    } catch (error) {
      reportError(crashReporter, 'exportReadings', error);
      showErrorToast('Couldn’t export the readings. Check the device’s free space and try again.');
    }
  };
}
