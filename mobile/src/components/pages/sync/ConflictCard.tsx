import {
  type AuthoredRecord,
  describeConflict,
  formatTimestamp,
  type ProjectContent,
} from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone, TONE_COLORS } from '../../../constants/theme';
import { getErrorMessage } from '../../../services/api/requestErrors';
import { useCompanyData, useMemberSession, useUnits } from '../../../services/hooks';
import type { Conflict } from '../../../services/store/localWorkSelectors';
import { keepCurrentVersion, restoreConflictCopy } from '../../../services/sync/conflicts';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { showErrorToast, showToast } from '../../common/toast';
import { useMemberName } from './useMemberName';

interface VersionPanelProps {
  title: string;
  tone: Tone;
  version: AuthoredRecord;
  fields: { label: string; text: string }[];
}

function VersionPanel({ title, tone, version, fields }: VersionPanelProps): ReactElement {
  const authorName = useMemberName(version.updatedBy);
  return (
    <View accessible style={[styles.panel, { backgroundColor: TONE_COLORS[tone].fill }]}>
      <AppText variant="label" color={TONE_COLORS[tone].text}>
        {title}
      </AppText>
      {fields.map(({ label, text }) => (
        <View key={label}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="bodyStrong">{text}</AppText>
        </View>
      ))}
      <AppText
        variant="caption"
        style={styles.author}
      >{`By ${authorName}\n${formatTimestamp(version.record.updatedAt, 'MMM d, h:mm a')}`}</AppText>
    </View>
  );
}

export function ConflictCard({
  conflict,
  content,
}: {
  conflict: Conflict;
  content: ProjectContent;
}): ReactElement {
  const session = useMemberSession();
  const context = { content, companyData: useCompanyData(), units: useUnits() };
  const { title, subtitle, differences } = describeConflict(
    conflict.current.record,
    conflict.copy.record,
    context,
  );
  const restoreCopy = (): void => {
    try {
      restoreConflictCopy(session, conflict);
      showToast(`${title} restored`);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  };
  return (
    <Card>
      <View>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {differences.length === 0 && (
        <AppText variant="secondary">The two versions differ only in fine detail.</AppText>
      )}
      <View style={styles.columns}>
        <VersionPanel
          title="Current"
          tone="brand"
          version={conflict.current}
          fields={differences.map(({ label, currentText }) => ({ label, text: currentText }))}
        />
        <VersionPanel
          title="Other version"
          tone="neutral"
          version={conflict.copy}
          fields={differences.map(({ label, copyText }) => ({ label, text: copyText }))}
        />
      </View>
      <View style={styles.columns}>
        <Button
          label="Keep current"
          onPress={() => keepCurrentVersion(session, [conflict])}
          style={styles.button}
        />
        <Button
          label="Restore this version"
          variant="outlined"
          onPress={restoreCopy}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.sm },
  panel: { flex: 1, padding: SPACING.md, gap: SPACING.sm, borderRadius: RADII.card },
  author: { marginTop: 'auto' },
  button: { flex: 1 },
});
