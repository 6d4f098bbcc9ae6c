import { noop } from 'es-toolkit';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING, TONE_COLORS } from '../../constants/theme';
import { useAdapters } from '../../services/adapters/AdaptersContext';
import { useMemberSession, useReplicaSelector } from '../../services/hooks';
import { WRITE_FAILURE_MESSAGE } from '../../services/storage/replica';
import { Notice } from '../common/Notice';
import { showErrorToast, showToast } from '../common/toast';

interface WriteFailureBannerProps {
  onHeightChange: (heightPx: number) => void;
}

function WriteFailureBanner({ onHeightChange }: WriteFailureBannerProps): ReactElement {
  const { foregroundMonitor, haptics } = useAdapters();
  const { replica, scheduler } = useMemberSession();
  const insets = useSafeAreaInsets();

  // A technician who is taking readings looks at the instrument, not at the screen.
  useEffect(() => {
    haptics.signalError();
    AccessibilityInfo.announceForAccessibility(WRITE_FAILURE_MESSAGE);
  }, [haptics]);

  // Space is freed in another app, so the write is repeated on the return from it.
  useEffect(
    () => foregroundMonitor.subscribe(() => void replica.flushWrites().catch(noop)),
    [foregroundMonitor, replica],
  );

  const retryWrite = async (): Promise<void> => {
    try {
      await replica.flushWrites();
    } catch {
      showErrorToast('Still not saved. Delete some videos or apps, then try again.');
      return;
    }
    showToast('Your changes are saved');
    await scheduler.syncNow();
  };

  return (
    <View
      style={[styles.banner, { paddingTop: insets.top }]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <View style={styles.content}>
        <Notice
          tone="danger"
          title="Your latest changes aren’t saved"
          message="Free up storage. Keep the app open."
          action={{ label: 'Retry', onPress: () => void retryWrite() }}
        />
      </View>
    </View>
  );
}

/** Shows a banner above every screen and sheet for as long as edits are only in memory. */
export function WriteFailureFrame({ children }: { children: ReactNode }): ReactElement {
  const hasWriteFailure = useReplicaSelector(({ activity }) => activity.hasWriteFailure);
  const insets = useSafeAreaInsets();
  const [bannerHeightPx, setBannerHeightPx] = useState(insets.top);
  // The screens keep the window's frame, on which keyboard avoidance relies, and inset their content.
  const contentInsets = useMemo(
    () => (hasWriteFailure ? { ...insets, top: bannerHeightPx } : insets),
    [hasWriteFailure, insets, bannerHeightPx],
  );
  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {hasWriteFailure && <WriteFailureBanner onHeightChange={setBannerHeightPx} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    borderBottomWidth: 2,
    borderBottomColor: TONE_COLORS.danger.text,
    backgroundColor: TONE_COLORS.danger.fill,
  },
  content: { width: '100%', maxWidth: SIZES.contentMaxWidth },
});
