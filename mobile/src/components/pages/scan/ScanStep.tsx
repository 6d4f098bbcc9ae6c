import type { SurveyContent, SyncedRecord } from '@levelmark/core';
import type { ReactElement } from 'react';

import { CameraDenied } from './CameraDenied';
import { ScanCapture } from './ScanCapture';
import { ScanFailure } from './ScanFailure';
import { ScanIntroduction } from './ScanIntroduction';
import { ScanReview } from './ScanReview';
import type { ScanSession } from './useScanSession';

interface ScanStepProps {
  content: SurveyContent;
  session: ScanSession;
  onAccept: (edit: SyncedRecord[]) => void;
}

/** Shows the screen for the session's current state. */
export function ScanStep(props: ScanStepProps): ReactElement {
  const { session } = props;
  const { state } = session;
  switch (state.status) {
    case 'idle':
      return <ScanIntroduction onStart={session.startRoom} />;
    case 'cameraDenied':
      return <CameraDenied onRetry={session.startRoom} />;
    case 'failed':
      return <ScanFailure code={state.code} session={session} />;
    case 'review':
      if (state.scannedPlan.outline.length === 0)
        return <ScanFailure code="insufficientInput" session={session} />;
      return <ScanReview {...props} scannedPlan={state.scannedPlan} />;
    default:
      return <ScanCapture state={state} session={session} />;
  }
}
