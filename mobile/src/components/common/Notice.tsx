import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, type Tone, TONE_COLORS } from '../../constants/theme';
import { useHasLargeText } from '../layout/useHasLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** With large text, the action goes below the message when the two together are longer. */
const MAX_INLINE_TEXT_LENGTH = 36;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = 'brand',
  icon,
  action,
}: NoticeProps): ReactElement {
  const { text, fill } = TONE_COLORS[tone];
  const textLength = message.length + (action?.label.length ?? 0);
  const isStacked = useHasLargeText() && textLength > MAX_INLINE_TEXT_LENGTH;
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, isStacked ? styles.stackedAction : styles.inlineAction]}
    >
      <AppText variant="label" color={text} style={styles.actionLabel}>
        {action.label}
      </AppText>
    </Touchable>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={text} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" color={text}>
          {message}
        </AppText>
        {isStacked && actionButton}
      </View>
      {!isStacked && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.card,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
  },
  stackedAction: { alignSelf: 'flex-start' },
  inlineAction: { maxWidth: '35%' },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});
