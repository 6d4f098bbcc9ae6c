import { createProjectSearch } from '@levelmark/core';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/theme';
import { useOpenProject } from '../../../navigation/useOpenProject';
import { type ProjectSummary, useMember, useSyncNow } from '../../../services/hooks';
import { EmptyState } from '../../common/EmptyState';
import { SegmentedControl } from '../../common/SegmentedControl';
import { SyncNotice } from '../sync/SyncNotice';
import { ProjectCard } from './ProjectCard';
import { SearchField } from './SearchField';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'assigned', label: 'Assigned to me' },
] as const;

interface ProjectListProps {
  summaries: readonly ProjectSummary[];
  selectedProjectId: string | undefined;
}

export function ProjectList({ summaries, selectedProjectId }: ProjectListProps): ReactElement {
  const memberId = useMember().id;
  const openProject = useOpenProject();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<'all' | 'assigned'>('all');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const deferredQuery = useDeferredValue(query);

  const search = useMemo(
    () =>
      createProjectSearch(
        summaries.filter(({ project }) => filter === 'all' || project.assigneeId === memberId),
      ),
    [summaries, filter, memberId],
  );
  const matches = useMemo(() => search.findMatches(deferredQuery), [search, deferredQuery]);

  const refreshList = (): void => {
    setIsRefreshing(true);
    void syncNow().then(() => setIsRefreshing(false));
  };

  return (
    <>
      <View style={styles.filters}>
        <SearchField value={query} onChangeText={setQuery} onFocus={search.prepareTexts} />
        <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        <SyncNotice />
      </View>
      <FlashList
        data={matches}
        extraData={selectedProjectId}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => (
          <ProjectCard
            {...item}
            isSelected={item.project.id === selectedProjectId}
            onOpen={openProject}
          />
        )}
        ListEmptyComponent={
          deferredQuery.trim() === '' ? (
            <EmptyState
              icon="account-check-outline"
              title="Nothing assigned to you"
              message="Projects that the office assigns to you appear here, ready to use offline."
            />
          ) : (
            <EmptyState
              icon="magnify"
              title="No matching projects"
              message="Check the spelling, or try the street name."
            />
          )
        }
        // A new project goes to the top, which must not scroll out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.md },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SIZES.button + SPACING.xl },
});
