import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SectionTitle } from '../common/SectionTitle';

const MIN_HEIGHT = 120;

/** Fills the free height of a side panel and scrolls by itself, so the controls around it stay in view. */
export function PanelList({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView nestedScrollEnabled style={styles.list}>
      {title !== undefined && <SectionTitle isFlush>{title}</SectionTitle>}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { height: MIN_HEIGHT, flexGrow: 1 } });
