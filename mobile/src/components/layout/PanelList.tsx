import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SectionTitle } from '../common/SectionTitle';

const MIN_HEIGHT = 120;

interface PanelListProps {
  title?: string;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

/** Fills the free height of a side panel and scrolls by itself, so the controls around it stay in view. */
export function PanelList({ title, ref, children }: PanelListProps): ReactElement {
  return (
    <ScrollView ref={ref} nestedScrollEnabled style={styles.list}>
      {title !== undefined && <SectionTitle isFlush>{title}</SectionTitle>}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { height: MIN_HEIGHT, flexGrow: 1 } });
