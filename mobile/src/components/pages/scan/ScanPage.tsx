import type { SurveyContent } from '@levelmark/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '../../common/Button';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../layout/Screen';
import { useSurveyEditor } from '../workspace/useSurveyEditor';
import { ScanStep } from './ScanStep';
import { useScanSession } from './useScanSession';

interface ScanPageProps {
  content: SurveyContent;
  /** True once the survey's series has readings. */
  isDrawingLocked: boolean;
}

export function ScanPage({ content, isDrawingLocked }: ScanPageProps): ReactElement {
  const navigation = useNavigation();
  const session = useScanSession();
  const { saveEdit } = useSurveyEditor(content);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  const hasUnsavedRooms = session.finishedRoomCount > 0 && !isClosing && !isDrawingLocked;
  usePreventRemove(hasUnsavedRooms, () => setIsConfirmingDiscard(true));
  // Navigating in an effect lets `usePreventRemove` release the screen first.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  if (isDrawingLocked) {
    return (
      <Screen title="Scan">
        <EmptyState
          icon="lock-outline"
          title="This outline has readings"
          message="A scan would move the walls under them. To scan another floor, start a survey of a new area."
        >
          <Button label="Back to the plan" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <>
      <ScanStep
        content={content}
        session={session}
        onAccept={(edit) => setIsClosing(saveEdit(edit))}
      />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this scan?"
          message="The rooms you scanned haven’t been added to the plan."
          confirmLabel="Discard scan"
          cancelLabel="Keep scanning"
          isDestructive
          onConfirm={() => setIsClosing(true)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
