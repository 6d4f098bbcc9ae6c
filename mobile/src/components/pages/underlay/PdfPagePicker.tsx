import type { PageImage } from '@levelmark/core';
import type { ReactElement } from 'react';
import { FlatList, Image, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { useIsWideLayout } from '../../layout/useIsWideLayout';

interface PdfPagePickerProps {
  pages: readonly PageImage[];
  onSelect: (pageNumber: number) => void;
}

export function PdfPagePicker({ pages, onSelect }: PdfPagePickerProps): ReactElement {
  const columnCount = useIsWideLayout() ? 4 : 2;
  return (
    <FlatList
      // A mounted FlatList cannot change its column count.
      key={columnCount}
      data={pages}
      numColumns={columnCount}
      keyExtractor={({ pageNumber }) => String(pageNumber)}
      contentContainerStyle={styles.list}
      renderItem={({ item: { pageNumber, dataUri } }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Card
            accessibilityLabel={`Page ${pageNumber}`}
            onPress={() => onSelect(pageNumber)}
            style={styles.card}
          >
            <Image
              source={{ uri: dataUri }}
              resizeMode="contain"
              aria-hidden
              style={styles.thumbnail}
            />
            <AppText variant="label">Page {pageNumber}</AppText>
          </Card>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  cell: { padding: SPACING.sm },
  card: { alignItems: 'center', padding: SPACING.sm, gap: SPACING.sm },
  thumbnail: { width: '100%', aspectRatio: 1 },
});
