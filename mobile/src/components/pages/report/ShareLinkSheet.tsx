import type { ProjectContent, Report } from '@levelmark/core';
import type { ReactElement } from 'react';

import { Button } from '../../common/Button';
import { LoadingState } from '../../common/LoadingState';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';
import { ShareLinkOptions } from './ShareLinkOptions';
import { useShareLink } from './useShareLink';

interface ShareLinkSheetProps {
  report: Report;
  content: ProjectContent;
  /** Called after `onClose`. */
  onExport: () => void;
  onClose: () => void;
}

export function ShareLinkSheet({
  report,
  content,
  onExport,
  onClose,
}: ShareLinkSheetProps): ReactElement {
  const { state, retry } = useShareLink(report, content);
  return (
    <Sheet title="Share link" onClose={onClose}>
      {state.status === 'loading' && (
        <LoadingState message="Uploading the report and getting its link" />
      )}
      {state.status === 'ready' && <ShareLinkOptions project={content.project} link={state.link} />}
      {state.status === 'offline' && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title="A link needs a connection"
          message="Export the PDF to hand it over now, or share the link when you’re back online."
        />
      )}
      {state.status === 'failed' && (
        <Notice tone="danger" title="Couldn’t get a link" message={state.message} />
      )}
      {(state.status === 'offline' || state.status === 'failed') && (
        <>
          <Button
            label="Export PDF"
            icon="tray-arrow-up"
            onPress={() => {
              onClose();
              onExport();
            }}
          />
          <Button label="Try again" variant="outlined" onPress={retry} />
        </>
      )}
    </Sheet>
  );
}
