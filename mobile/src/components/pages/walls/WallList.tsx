import { formatLength, listWalls, type Wall } from '@levelmark/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { ListRow } from '../../common/ListRow';
import { SectionTitle } from '../../common/SectionTitle';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useWorkspace } from '../workspace/useWorkspace';

/** Offers every wall, including one too short to tap: as rows on a tablet, or in one line on a phone. */
export function WallList({ onSelect }: { onSelect: (wall: Wall) => void }): ReactElement {
  const { outline, isScaled } = useWorkspace().content.plan;
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const walls = listWalls(outline);
  return (
    <View style={styles.list}>
      <SectionTitle isFlush>New profile</SectionTitle>
      {isWideLayout ? (
        walls.map((wall) => (
          <ListRow
            key={wall.wallKey}
            title={`Wall ${wall.label}`}
            value={isScaled ? formatLength(wall.lengthM, units) : undefined}
            onPress={() => onSelect(wall)}
          />
        ))
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.buttons}
        >
          {walls.map((wall) => (
            <Button
              key={wall.wallKey}
              variant="tinted"
              label={`Wall ${wall.label}`}
              onPress={() => onSelect(wall)}
              style={styles.button}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACING.xs },
  buttons: { paddingTop: SPACING.sm, gap: SPACING.sm },
  button: { minHeight: SIZES.touchTarget },
});
