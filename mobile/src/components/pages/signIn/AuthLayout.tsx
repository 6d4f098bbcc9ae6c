import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { BrandMark } from '../../common/BrandMark';
import { useIsWideLayout } from '../../layout/useIsWideLayout';

interface AuthLayoutProps {
  title: string;
  message: string;
  /** At the bottom of a phone, above the keyboard; below the fields on a tablet. */
  actions: ReactNode;
  children?: ReactNode;
}

export function AuthLayout({ title, message, actions, children }: AuthLayoutProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.form]}
        >
          <View style={styles.heading}>
            <BrandMark size={80} />
            <AppText role="heading" variant="heading" color={COLORS.brand} style={styles.title}>
              {title}
            </AppText>
            <AppText color={COLORS.secondaryText} style={styles.message}>
              {message}
            </AppText>
          </View>
          {children}
          {isWideLayout && actions}
        </ScrollView>
        {!isWideLayout && <View style={styles.column}>{actions}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.surface },
  column: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: SPACING.lg,
    gap: SPACING.md,
  },
  form: { flexGrow: 1, justifyContent: 'center' },
  heading: { alignItems: 'center', marginBottom: SPACING.md },
  title: { marginTop: SPACING.lg, textAlign: 'center' },
  message: { marginTop: SPACING.xs, textAlign: 'center' },
});
