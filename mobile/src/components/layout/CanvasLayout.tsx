import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SidePanelTopContext } from '../common/sheetContexts';
import { CanvasPanel } from './CanvasPanel';
import { useIsWideLayout } from './useIsWideLayout';

interface CanvasLayoutProps {
  header: ReactNode;
  panel?: ReactNode;
  children: ReactNode;
}

/** A whole screen with a canvas and its panel. On a tablet, its sheets open in the panel. */
export function CanvasLayout({ header, panel, children }: CanvasLayoutProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  const [headerHeight, setHeaderHeight] = useState(0);
  return (
    <SidePanelTopContext value={isWideLayout && panel ? headerHeight : undefined}>
      <View style={styles.fill}>
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
        <View style={[styles.fill, isWideLayout && styles.row]}>
          <View style={styles.fill}>{children}</View>
          {panel ? <CanvasPanel>{panel}</CanvasPanel> : null}
        </View>
      </View>
    </SidePanelTopContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' } });
