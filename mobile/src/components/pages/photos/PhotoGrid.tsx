import type { PinPhoto } from '@levelmark/core';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { SheetPlacementContext } from '../../common/sheetContexts';
import { useCanFitThreeColumns } from '../../layout/useCanFitThreeColumns';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  photos: readonly PinPhoto[];
  onOpenPhoto: (mediaId: string) => void;
}

export function PhotoGrid({ photos, onOpenPhoto }: PhotoGridProps): ReactElement {
  const isInSidePanel = use(SheetPlacementContext) === 'side';
  const width = useCanFitThreeColumns() && !isInSidePanel ? '25%' : '33.33%';
  return (
    <View style={styles.grid}>
      {photos.map(({ pin, media }, index) => (
        <View key={media.id} style={[styles.cell, { width }]}>
          <PhotoTile
            media={media}
            label={`Photo ${index + 1} of pin ${pin.pinNumber}`}
            onPress={() => onOpenPhoto(media.id)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: SPACING.xs },
});
