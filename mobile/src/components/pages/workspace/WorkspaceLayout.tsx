import { formatCalendarDate } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/theme';
import { SegmentedControl } from '../../common/SegmentedControl';
import { ScreenHeader } from '../../layout/ScreenHeader';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { UndoButtons } from './UndoButtons';
import { useWorkspace } from './useWorkspace';
import { WorkspacePanel } from './WorkspacePanel';

const MODE_OPTIONS = [
  { value: 'plan', label: 'Plan' },
  { value: 'elevations', label: 'Elevations' },
  { value: 'topo', label: 'Topo' },
  { value: 'walls', label: 'Walls' },
] as const;

interface WorkspaceLayoutProps {
  /** Defaults to the survey's date. */
  subtitle?: string;
  /** Defaults to Undo and Redo. */
  headerActions?: ReactNode;
  panel?: ReactNode;
  children: ReactNode;
}

export function WorkspaceLayout({
  subtitle,
  headerActions,
  panel,
  children,
}: WorkspaceLayoutProps): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const isWideLayout = useIsWideLayout();
  const { id: surveyId, projectId, date } = workspace.content.survey;

  return (
    <View style={styles.fill}>
      <ScreenHeader
        title={workspace.projectContent.project.clientName}
        subtitle={subtitle ?? formatCalendarDate(date)}
        titleAction={{
          label: 'Survey details',
          onPress: () => navigation.navigate('SurveyDetails', { projectId, surveyId }),
        }}
        headerActions={headerActions === undefined ? <UndoButtons {...workspace} /> : headerActions}
      />
      <View style={styles.modes}>
        <SegmentedControl
          options={MODE_OPTIONS}
          value={workspace.mode}
          onChange={workspace.setMode}
        />
      </View>
      <View style={[styles.fill, isWideLayout && styles.row]}>
        <View style={styles.fill}>{children}</View>
        {panel ? <WorkspacePanel>{panel}</WorkspacePanel> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  modes: {
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
