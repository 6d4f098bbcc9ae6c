import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WorkspacePanel } from '../pages/workspace/WorkspacePanel';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { useIsWideLayout } from './useIsWideLayout';

interface CanvasScreenProps extends ScreenHeaderProps {
  panel: ReactNode;
  children: ReactNode;
}

/** A canvas with its panel, outside the survey workspace. */
export function CanvasScreen({ panel, children, ...headerProps }: CanvasScreenProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  return (
    <Screen {...headerProps} isScrollable={false}>
      <View style={[styles.body, isWideLayout && styles.row]}>
        {children}
        <WorkspacePanel>{panel}</WorkspacePanel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 }, row: { flexDirection: 'row' } });
