import { formatCount } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ScanErrorCode } from '../../../services/adapters/depthScanner';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../layout/Screen';
import { SCAN_ERROR_TEXTS } from './scanTexts';
import type { ScanSession } from './useScanSession';

interface ScanFailureProps {
  code: ScanErrorCode;
  session: ScanSession;
}

export function ScanFailure({ code, session }: ScanFailureProps): ReactElement {
  const navigation = useNavigation();
  const canKeepRooms = session.finishedRoomCount > 0 && code !== 'invalidRoomLocation';
  return (
    <Screen title="Scan">
      <EmptyState icon="alert-circle-outline" {...SCAN_ERROR_TEXTS[code]}>
        {canKeepRooms && (
          <>
            <Button label="Scan this room again" onPress={session.startRoom} />
            <Button
              label={`Finish with ${formatCount(session.finishedRoomCount, 'room')}`}
              variant="outlined"
              onPress={session.finishScan}
            />
          </>
        )}
        <Button
          label="Start over"
          variant={canKeepRooms ? 'outlined' : 'primary'}
          onPress={session.resetScan}
        />
        <Button label="Draw by hand" variant="link" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
