import { formatCount, formatElapsedTime } from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone, TONE_COLORS } from '../../../constants/theme';
import { type SyncStatus, useSyncStatus } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Icon, type IconName } from '../../common/Icon';
import { useNowMs } from '../../common/useNowMs';

function describeStatus(
  { isOnline, isFirstSync, pendingCount }: SyncStatus,
  needsAttention: boolean,
): { title: string; icon: IconName; tone: Tone } {
  if (!isOnline) return { title: 'You’re offline', icon: 'cloud-off-outline', tone: 'neutral' };
  if (needsAttention)
    return { title: 'Needs your attention', icon: 'cloud-alert-outline', tone: 'danger' };
  if (pendingCount > 0)
    return {
      title: `${formatCount(pendingCount, 'change')} waiting`,
      icon: 'cloud-upload-outline',
      tone: 'warning',
    };
  if (isFirstSync)
    return { title: 'Downloading projects', icon: 'cloud-download-outline', tone: 'brand' };
  return { title: 'Everything is synced', icon: 'cloud-check-outline', tone: 'success' };
}

export function SyncStatusCard({ needsAttention }: { needsAttention: boolean }): ReactElement {
  const status = useSyncStatus();
  const nowMs = useNowMs();
  const { title, icon, tone } = describeStatus(status, needsAttention);
  return (
    <Card style={styles.card}>
      <View style={[styles.tile, { backgroundColor: TONE_COLORS[tone].fill }]}>
        <Icon name={icon} size={32} color={TONE_COLORS[tone].text} />
      </View>
      <AppText role="heading" variant="figure" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {status.lastSyncedAt === undefined
          ? 'Not synced yet'
          : `Last synced ${formatElapsedTime(status.lastSyncedAt, nowMs)}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xl, alignItems: 'center', gap: SPACING.xs },
  tile: { marginBottom: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.sheet },
  text: { textAlign: 'center' },
});
