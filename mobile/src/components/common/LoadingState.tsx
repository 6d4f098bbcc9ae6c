import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from './AppText';

export function LoadingState({ message }: { message?: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={COLORS.brand} aria-label={message ?? 'Loading'} />
      {message !== undefined && (
        <AppText variant="secondary" style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
  container: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
});
