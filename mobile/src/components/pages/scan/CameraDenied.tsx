import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../layout/Screen';

export function CameraDenied({ onRetry }: { onRetry: () => void }): ReactElement {
  const navigation = useNavigation();
  const { sharing } = useAdapters();
  return (
    <Screen title="Scan">
      <EmptyState
        icon="camera-off-outline"
        title="Camera access is off"
        message="Scanning needs the camera. Allow it in Settings, or draw the outline by hand."
      >
        <Button label="Open Settings" onPress={() => void sharing.openSystemSettings()} />
        <Button label="Draw by hand" variant="outlined" onPress={() => navigation.goBack()} />
        <Button label="Try again" variant="link" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
