import { formatCount } from '@levelmark/core';
import type { ReactElement } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { LoadingState } from '../../common/LoadingState';
import { Screen } from '../../layout/Screen';
import { IMPORT_FAILURES } from './importFailures';
import { PdfPagePicker } from './PdfPagePicker';
import type { UnderlayImport } from './useUnderlayImport';

interface ImportStepProps {
  underlayImport: UnderlayImport;
  onChooseSource: () => void;
}

/** Shows the screen for each state in which there is no image to adjust. */
export function ImportStep({ underlayImport, onChooseSource }: ImportStepProps): ReactElement {
  const { sharing } = useAdapters();
  const { state, importFromSource, importPdfPage, cancelImport } = underlayImport;
  const cancelButton = <Button label="Cancel" variant="outlined" onPress={cancelImport} />;

  switch (state.status) {
    case 'idle':
      return (
        <Screen
          title="Underlay"
          footer={<Button label="Import a plan" icon="plus" onPress={onChooseSource} />}
        >
          <EmptyState
            icon="floor-plan"
            title="Trace over a plan"
            message="Import a photo or PDF of a plan or sketch, set its scale from one known length, and draw on top."
          />
        </Screen>
      );
    case 'loading':
      return (
        <Screen title="Underlay" footer={cancelButton}>
          <LoadingState message={state.message} />
        </Screen>
      );
    case 'choosingPage':
      return (
        <Screen
          title="Choose a page"
          subtitle={`${formatCount(state.pages.length, 'page')} · ${state.document.fileName}`}
          isScrollable={false}
          footer={cancelButton}
        >
          <PdfPagePicker
            pages={state.pages}
            onSelect={(pageNumber) => importPdfPage(state.document, pageNumber)}
          />
        </Screen>
      );
    case 'failed':
      return (
        <Screen title="Underlay" footer={cancelButton}>
          <EmptyState {...state.failure}>
            {state.failure === IMPORT_FAILURES.cameraDenied ? (
              <Button label="Open Settings" onPress={() => void sharing.openSystemSettings()} />
            ) : (
              <Button
                label="Take a photo"
                icon="camera-outline"
                onPress={() => importFromSource('camera')}
              />
            )}
            <Button label="Choose another file" variant="outlined" onPress={onChooseSource} />
          </EmptyState>
        </Screen>
      );
  }
}
