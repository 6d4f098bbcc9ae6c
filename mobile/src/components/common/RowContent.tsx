import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
}

/** The layout that every kind of row shares. `children` follow the text, and `footer` is below it. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  footer,
  children,
}: RowContentProps & { footer?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 57,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.divider,
  },
  text: { flex: 1 },
  footer: { marginTop: SPACING.xs, alignItems: 'flex-start' },
});
