import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../../constants/theme';
import { IconButton } from '../../common/IconButton';
import { useBackButton } from '../../layout/useBackButton';

interface PanelHeaderProps {
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** The first row of a tool's panel. Android's back button also closes the tool. */
export function PanelHeader({ closeLabel, onClose, children }: PanelHeaderProps): ReactElement {
  useBackButton(onClose);
  return (
    <View style={styles.header}>
      {children}
      <IconButton icon="close" label={closeLabel} color={COLORS.secondaryText} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginVertical: -SPACING.xs,
    marginRight: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
