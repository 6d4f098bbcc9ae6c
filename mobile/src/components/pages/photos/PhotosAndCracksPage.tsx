import { countPhotosByTag, countSurveyPhotos, type ProjectContent } from '@levelmark/core';
import { sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Screen } from '../../layout/Screen';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { CrackList } from './CrackList';
import { PhotoList } from './PhotoList';
import { TagFilter } from './TagFilter';

const TAB_OPTIONS = [
  { value: 'photos', label: 'Photos' },
  { value: 'cracks', label: 'Cracks' },
] as const;

function PaneTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="title" style={styles.header}>
      {children}
    </AppText>
  );
}

/** Shows the two lists side by side on a tablet, and as tabs on a phone. */
export function PhotosAndCracksPage({
  projectContent,
}: {
  projectContent: ProjectContent;
}): ReactElement {
  const { project, surveys, media } = projectContent;
  const isWideLayout = useIsWideLayout();
  const [tab, setTab] = useState<'photos' | 'cracks'>('photos');
  const [selectedTag, setSelectedTag] = useState<string>();
  const tagCounts = countPhotosByTag(surveys);
  // The last photo of the selected tag can be removed while this screen is open.
  const activeTag = tagCounts.find(({ tag }) => tag === selectedTag)?.tag;
  const latestFirst = [...surveys].reverse();

  return (
    <Screen title="Photos and cracks" subtitle={project.clientName} isScrollable={false}>
      {!isWideLayout && (
        <View style={styles.header}>
          <SegmentedControl options={TAB_OPTIONS} value={tab} onChange={setTab} />
        </View>
      )}
      <View style={styles.panes}>
        {(isWideLayout || tab === 'photos') && (
          <View style={styles.mainPane}>
            {isWideLayout && <PaneTitle>Photos</PaneTitle>}
            <TagFilter
              totalPhotoCount={sumBy(surveys, countSurveyPhotos)}
              tagCounts={tagCounts}
              value={activeTag}
              onChange={setSelectedTag}
            />
            <PhotoList key={activeTag} surveys={latestFirst} media={media} tag={activeTag} />
          </View>
        )}
        {(isWideLayout || tab === 'cracks') && (
          <View style={isWideLayout ? styles.sidePane : styles.mainPane}>
            {isWideLayout && <PaneTitle>Cracks</PaneTitle>}
            <CrackList surveys={surveys} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  sidePane: {
    width: '40%',
    minWidth: SIZES.sidePanelWidth,
    borderLeftWidth: 1,
    borderLeftColor: COLORS.divider,
  },
});
