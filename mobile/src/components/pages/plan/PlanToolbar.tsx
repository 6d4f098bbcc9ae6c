import { PLAN_TOOL_LABELS, type PlanTool } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { chunk, compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useAdapters } from '../../../services/adapters/AdaptersContext';
import type { IconName } from '../../common/Icon';
import { useWorkspace } from '../workspace/useWorkspace';
import { ToolButton, type ToolButtonProps } from './ToolButton';
import type { PlanEditor } from './usePlanEditor';

const COLUMN_COUNT = 5;

export function PlanToolbar({
  editor: { state, dispatch, setSheetName },
}: {
  editor: PlanEditor;
}): ReactElement {
  const navigation = useNavigation();
  const { depthScanner } = useAdapters();
  const { id: surveyId, projectId } = useWorkspace().content.survey;

  const createToolButton = (tool: PlanTool, icon: IconName): ToolButtonProps => ({
    icon,
    label: PLAN_TOOL_LABELS[tool],
    variant: state.tool === tool ? 'selected' : 'plain',
    onPress: () =>
      tool === 'symbol' ? setSheetName('symbols') : dispatch({ type: 'selectTool', tool }),
  });
  const createRouteButton = (routeName: 'Scan' | 'Underlay', icon: IconName): ToolButtonProps => ({
    icon,
    label: routeName,
    variant: 'plain',
    onPress: () => navigation.navigate(routeName, { projectId, surveyId }),
  });

  const buttons = compact([
    createToolButton('select', 'cursor-default-outline'),
    createToolButton('outline', 'vector-polygon'),
    depthScanner.isSupported() && createRouteButton('Scan', 'cube-scan'),
    createRouteButton('Underlay', 'file-image-outline'),
    createToolButton('door', 'door'),
    createToolButton('room', 'floor-plan'),
    createToolButton('crack', 'flash-outline'),
    createToolButton('symbol', 'shape-outline'),
    createToolButton('note', 'note-text-outline'),
    createToolButton('photoPin', 'camera-outline'),
  ]);

  return (
    <View role="toolbar" aria-label="Drawing tools" style={styles.toolbar}>
      {chunk(buttons, COLUMN_COUNT).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((button) => (
            <ToolButton key={button.label} {...button} />
          ))}
          {row.length < COLUMN_COUNT && <View style={{ flex: COLUMN_COUNT - row.length }} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
});
