import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { COLORS, RADII, SHADOWS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

function renderToast(icon: IconName, backgroundColor: string, message?: string): ReactElement {
  return (
    <View style={[styles.toast, { backgroundColor }]}>
      <Icon name={icon} size={20} color={COLORS.surface} />
      <AppText variant="label" color={COLORS.surface} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast('check-circle-outline', COLORS.text, text1),
  error: ({ text1 }) => renderToast('alert-circle-outline', COLORS.danger, text1),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 480,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  message: { flexShrink: 1 },
});
