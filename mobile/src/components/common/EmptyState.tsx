import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.tile}>
        <Icon name={icon} size={36} color={COLORS.brand} />
      </View>
      <AppText role="heading" variant="figure" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={COLORS.secondaryText} style={styles.text}>
          {message}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  tile: {
    width: 72,
    height: 72,
    marginBottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.iconTile,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, marginTop: SPACING.lg, gap: SPACING.md },
});
