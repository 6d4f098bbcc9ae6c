import { formatCount } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../../constants/theme';
import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { Screen } from '../../layout/Screen';
import { getInstructionText } from './scanTexts';
import type { CaptureState, ScanSession } from './useScanSession';

interface ScanCaptureProps {
  state: CaptureState;
  session: ScanSession;
}

function getHint(state: CaptureState): string {
  if (state.status === 'capturing') return getInstructionText(state.instruction);
  return state.status === 'processing'
    ? 'Working out the walls…'
    : 'Room saved. Keep the camera up and walk to the next room.';
}

export function ScanCapture({ state, session }: ScanCaptureProps): ReactElement {
  const navigation = useNavigation();
  const { CaptureView } = useAdapters().depthScanner;
  const isCapturing = state.status === 'capturing';
  const isBetweenRooms = state.status === 'betweenRooms';
  const hasWalls = isCapturing && state.wallCount > 0;
  const subtitle = isCapturing
    ? `Room ${session.finishedRoomCount + 1} · ${formatCount(state.wallCount, 'wall')} found`
    : `${formatCount(session.finishedRoomCount, 'room')} saved`;

  return (
    <Screen
      title="Scan"
      subtitle={subtitle}
      isScrollable={false}
      hasBackButton={false}
      headerActions={
        <Button
          label="Cancel"
          variant="link"
          onPress={() => navigation.goBack()}
          style={styles.cancelButton}
        />
      }
      footer={
        <>
          {isBetweenRooms ? (
            <Button
              label="Scan room"
              icon="cube-scan"
              variant="outlined"
              onPress={session.startRoom}
            />
          ) : (
            <Button
              label="Next room"
              icon="door-open"
              variant="outlined"
              isDisabled={!hasWalls}
              onPress={session.finishRoom}
            />
          )}
          <Button
            label="Finish"
            icon="check"
            isDisabled={!hasWalls && !isBetweenRooms}
            onPress={session.finishScan}
          />
        </>
      }
    >
      <View style={styles.viewfinder}>
        <CaptureView />
        {state.status === 'processing' && (
          <ActivityIndicator
            size="large"
            color={COLORS.surface}
            aria-hidden
            style={styles.spinner}
          />
        )}
        <View aria-live="polite" style={styles.hint}>
          <Notice message={getHint(state)} tone={isBetweenRooms ? 'success' : 'brand'} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cancelButton: { paddingHorizontal: SPACING.md },
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.text },
  spinner: { position: 'absolute', inset: 0, backgroundColor: COLORS.backdrop },
  hint: { width: '100%', maxWidth: 420, alignSelf: 'center', padding: SPACING.lg },
});
