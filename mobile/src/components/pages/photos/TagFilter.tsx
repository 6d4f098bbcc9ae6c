import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { ChoiceChip } from '../../common/ChoiceChip';

interface TagFilterProps {
  totalPhotoCount: number;
  tagCounts: readonly { tag: string; photoCount: number }[];
  /** Undefined selects all photos. */
  value: string | undefined;
  onChange: (tag: string | undefined) => void;
}

export function TagFilter({
  totalPhotoCount,
  tagCounts,
  value,
  onChange,
}: TagFilterProps): ReactElement | null {
  if (tagCounts.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChip
        label={`All · ${totalPhotoCount}`}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {tagCounts.map(({ tag, photoCount }) => (
        <ChoiceChip
          key={tag}
          label={`${tag} · ${photoCount}`}
          isSelected={tag === value}
          onPress={() => onChange(tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, gap: SPACING.sm },
});
