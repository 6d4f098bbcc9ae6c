import {
  countPhotosByTag,
  countSurveyPhotos,
  listCracks,
  type ProjectContent,
} from '@levelmark/core';
import { sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/theme';
import { ChoiceChip } from '../../common/ChoiceChip';
import { EmptyState } from '../../common/EmptyState';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Screen } from '../../layout/Screen';
import { CrackCard } from './CrackCard';
import { PhotoList } from './PhotoList';
import { SurveyGroupedList } from './SurveyGroupedList';

const TAB_OPTIONS = [
  { value: 'photos', label: 'Photos' },
  { value: 'cracks', label: 'Cracks' },
] as const;

export function PhotosAndCracksPage({
  projectContent,
}: {
  projectContent: ProjectContent;
}): ReactElement {
  const { project, surveys, media } = projectContent;
  const [tab, setTab] = useState<'photos' | 'cracks'>('photos');
  const [selectedTag, setSelectedTag] = useState<string>();
  const tagCounts = countPhotosByTag(surveys);
  // The last photo of the selected tag can be removed while this screen is open.
  const activeTag = tagCounts.find(({ tag }) => tag === selectedTag)?.tag;
  const latestFirst = [...surveys].reverse();

  return (
    <Screen title="Photos and cracks" subtitle={project.clientName} isScrollable={false}>
      <View style={styles.controls}>
        <View style={styles.tabs}>
          <SegmentedControl options={TAB_OPTIONS} value={tab} onChange={setTab} />
        </View>
        {tab === 'photos' && tagCounts.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.tags}
          >
            <ChoiceChip
              label={`All · ${sumBy(surveys, countSurveyPhotos)}`}
              isSelected={activeTag === undefined}
              onPress={() => setSelectedTag(undefined)}
            />
            {tagCounts.map(({ tag, photoCount }) => (
              <ChoiceChip
                key={tag}
                label={`${tag} · ${photoCount}`}
                isSelected={tag === activeTag}
                onPress={() => setSelectedTag(tag)}
              />
            ))}
          </ScrollView>
        )}
      </View>
      {tab === 'photos' ? (
        <PhotoList key={activeTag} surveys={latestFirst} media={media} tag={activeTag} />
      ) : (
        <SurveyGroupedList
          surveys={latestFirst}
          listItems={({ planItems }) => listCracks(planItems)}
          renderCard={(crack, content) => (
            <CrackCard crack={crack} content={content} surveys={surveys} />
          )}
          emptyState={
            <EmptyState
              icon="flash-outline"
              title="No cracks marked"
              message="Open a survey’s plan, choose Crack and trace it with your finger."
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    alignSelf: 'center',
    paddingBottom: SPACING.sm,
    gap: SPACING.md,
  },
  tabs: { paddingHorizontal: SPACING.lg },
  tags: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
});
