import { formatCalendarDate } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/theme';
import { SegmentedControl } from '../../common/SegmentedControl';
import { CanvasLayout } from '../../layout/CanvasLayout';
import { ScreenHeader } from '../../layout/ScreenHeader';
import { UndoButtons } from './UndoButtons';
import { useWorkspace } from './useWorkspace';

const MODE_OPTIONS = [
  { value: 'plan', label: 'Plan' },
  { value: 'elevations', label: 'Elevations' },
  { value: 'topo', label: 'Topo' },
  { value: 'walls', label: 'Walls' },
] as const;

export interface WorkspaceLayoutProps {
  /** Defaults to the survey's date. */
  subtitle?: string;
  /** Defaults to Undo and Redo. */
  headerActions?: ReactNode;
  panel?: ReactNode;
  /** Frees height for a task that has its own way to close, such as a keypad. */
  isModeSwitchHidden?: boolean;
  children: ReactNode;
}

export function WorkspaceLayout({
  subtitle,
  headerActions,
  panel,
  isModeSwitchHidden = false,
  children,
}: WorkspaceLayoutProps): ReactElement {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { id: surveyId, projectId, date } = workspace.content.survey;

  const header = (
    <>
      <ScreenHeader
        title={workspace.projectContent.project.clientName}
        subtitle={subtitle ?? formatCalendarDate(date)}
        titleAction={{
          label: 'Survey details',
          onPress: () => navigation.navigate('SurveyDetails', { projectId, surveyId }),
        }}
        headerActions={headerActions === undefined ? <UndoButtons {...workspace} /> : headerActions}
      />
      {!isModeSwitchHidden && (
        <View style={styles.modes}>
          <SegmentedControl
            options={MODE_OPTIONS}
            value={workspace.mode}
            onChange={workspace.setMode}
          />
        </View>
      )}
    </>
  );
  return (
    <CanvasLayout header={header} panel={panel}>
      {children}
    </CanvasLayout>
  );
}

const styles = StyleSheet.create({
  modes: {
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
