import {
  type AuthoredRecord,
  describeConflict,
  formatTimestamp,
  type ProjectContent,
} from '@levelmark/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone, TONE_COLORS } from '../../../constants/theme';
import { getErrorMessage } from '../../../services/api/requestErrors';
import { useCompanyData, useMemberSession, useUnits } from '../../../services/hooks';
import type { Conflict } from '../../../services/store/localWorkSelectors';
import { restoreConflictCopy } from '../../../services/sync/conflicts';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { showErrorToast, showToast } from '../../common/toast';
import { useKeepCurrentVersions } from './useKeepCurrentVersions';
import { useMemberName } from './useMemberName';

interface VersionPanelProps {
  title: string;
  tone: Tone;
  version: AuthoredRecord;
  fields: { label: string; text: string }[];
  children: ReactNode;
}

function VersionPanel({ title, tone, version, fields, children }: VersionPanelProps): ReactElement {
  const authorName = useMemberName(version.updatedBy);
  const editTime = formatTimestamp(version.record.updatedAt, 'MMM d, h:mm a');
  return (
    <View style={[styles.panel, { backgroundColor: TONE_COLORS[tone].fill }]}>
      <View accessible>
        <AppText variant="label" color={TONE_COLORS[tone].text}>
          {title}
        </AppText>
        <AppText variant="caption">{`By ${authorName} · ${editTime}`}</AppText>
      </View>
      <View style={styles.fields}>
        {fields.map(({ label, text }) => (
          <View accessible key={label}>
            <AppText variant="caption">{label}</AppText>
            <AppText>{text}</AppText>
          </View>
        ))}
      </View>
      {children}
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
  const keepCurrentVersions = useKeepCurrentVersions();
  const context = { content, companyData: useCompanyData(), units: useUnits() };
  const { title, subtitle, explanation, keepLabel, differences } = describeConflict(
    conflict.current.record,
    conflict.copy.record,
    context,
  );
  const isCopyDeleted = conflict.copy.record.deleted;
  const restoreCopy = (): void => {
    try {
      restoreConflictCopy(session, conflict);
      showToast(isCopyDeleted ? 'Deleted' : `${title} restored`);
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
      {explanation !== undefined && <AppText>{explanation}</AppText>}
      {differences.length === 0 && (
        <AppText variant="secondary">The two versions differ only in fine detail.</AppText>
      )}
      <View style={styles.panels}>
        <VersionPanel
          title="Current"
          tone="brand"
          version={conflict.current}
          fields={differences.map(({ label, currentText }) => ({ label, text: currentText }))}
        >
          <Button label={keepLabel} onPress={() => keepCurrentVersions([conflict])} />
        </VersionPanel>
        <VersionPanel
          title="Other version"
          tone="neutral"
          version={conflict.copy}
          fields={differences.map(({ label, copyText }) => ({ label, text: copyText }))}
        >
          <Button
            label={isCopyDeleted ? 'Delete anyway' : 'Restore this version'}
            variant="outlined"
            onPress={restoreCopy}
          />
        </VersionPanel>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The panels sit side by side on a tablet and wrap on a phone.
  panels: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  panel: {
    flexGrow: 1,
    flexBasis: 240,
    padding: SPACING.md,
    gap: SPACING.md,
    borderRadius: RADII.card,
  },
  fields: { flexGrow: 1, gap: SPACING.sm },
});
