import type { Coordinates } from '@levelmark/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { CoordinatesSheet } from './CoordinatesSheet';
import { type LocationFailure, useDeviceLocation } from './useDeviceLocation';

const FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Location access is off. Allow it in Settings, or type the coordinates.',
  timeout:
    'Couldn’t find your location in time. Step outside and try again, or type the coordinates.',
  unavailable:
    'Couldn’t find your location. Turn on the device’s location services, or type the coordinates.',
};

interface LocationActionsProps {
  value?: Coordinates;
  onChange: (coordinates: Coordinates) => void;
  isPrimary?: boolean;
}

/** The two ways to set a location: from the device, or from text. */
export function LocationActions({
  value,
  onChange,
  isPrimary = false,
}: LocationActionsProps): ReactElement {
  const { sharing } = useAdapters();
  const { status, requestLocation, resetRequest } = useDeviceLocation(onChange);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLocating = status === 'locating';
  const settingsAction = { label: 'Settings', onPress: () => void sharing.openSystemSettings() };

  const submitTypedLocation = (coordinates: Coordinates): void => {
    resetRequest();
    onChange(coordinates);
  };

  return (
    <>
      <View style={[styles.buttons, !isPrimary && styles.row]}>
        <Button
          label={isLocating ? 'Finding you…' : 'Use my location'}
          icon="crosshairs-gps"
          variant={isPrimary ? 'primary' : 'tinted'}
          isLoading={isLocating}
          onPress={() => void requestLocation()}
          style={styles.button}
        />
        <Button
          label="Type or paste"
          variant="outlined"
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        />
      </View>
      {status !== 'idle' && !isLocating && (
        <Notice
          tone="warning"
          message={FAILURE_MESSAGES[status]}
          action={status === 'denied' ? settingsAction : undefined}
        />
      )}
      {isSheetOpen && (
        <CoordinatesSheet
          initialValue={value}
          onSubmit={submitTypedLocation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
