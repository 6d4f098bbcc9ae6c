import { formatCalendarDate, type SurveyContent } from '@levelmark/core';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../constants/theme';
import { SectionTitle } from '../../common/SectionTitle';

interface SurveyGroupedListProps<Item> {
  surveys: readonly SurveyContent[];
  listItems: (content: SurveyContent) => Item[];
  renderCard: (item: Item, content: SurveyContent) => ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list of cards, with a heading for each survey that has any. */
export function SurveyGroupedList<Item extends { id: string }>({
  surveys,
  listItems,
  renderCard,
  emptyState,
}: SurveyGroupedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const sections = surveys
    .map((content) => ({ key: content.survey.id, content, data: listItems(content) }))
    .filter(({ data }) => data.length > 0);
  return (
    <SectionList
      sections={sections}
      // The default of 21 screens would keep dozens of photos decoded.
      windowSize={5}
      stickySectionHeadersEnabled={false}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xs }]}
      renderSectionHeader={({ section: { content } }) => (
        <View style={styles.heading}>
          <SectionTitle>{`${formatCalendarDate(content.survey.date)} · ${content.survey.areaName}`}</SectionTitle>
        </View>
      )}
      renderItem={({ item, section }) => (
        <View style={styles.card}>{renderCard(item, section.content)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  heading: { paddingVertical: SPACING.xs },
  card: { paddingBottom: SPACING.md },
});
