import { formatCount } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SHADOWS, SPACING } from '../../../constants/theme';
import { type ProjectSummary, useSyncStatus } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { LoadingState } from '../../common/LoadingState';
import { Screen } from '../../layout/Screen';
import { SyncNotice } from '../sync/SyncNotice';
import { ProjectList } from './ProjectList';
import { useSyncSummary } from './useSyncSummary';

interface ProjectsPaneProps {
  summaries: readonly ProjectSummary[];
  selectedProjectId?: string;
}

export function ProjectsPane({ summaries, selectedProjectId }: ProjectsPaneProps): ReactElement {
  const navigation = useNavigation();
  const { isFirstSync, isSyncing, receivedRecordCount } = useSyncStatus();
  const headerProps = { title: 'Projects', subtitle: useSyncSummary(), hasBackButton: false };
  const openForm = (): void => navigation.navigate('ProjectForm', {});

  if (summaries.length > 0) {
    return (
      <Screen {...headerProps} isScrollable={false}>
        <ProjectList summaries={summaries} selectedProjectId={selectedProjectId} />
        <Button label="New project" icon="plus" onPress={openForm} style={styles.floatingButton} />
      </Screen>
    );
  }
  if (isFirstSync && isSyncing) {
    const progress =
      receivedRecordCount > 0 ? `\n${formatCount(receivedRecordCount, 'item')} so far` : '';
    return (
      <Screen {...headerProps}>
        <LoadingState message={`Downloading your company’s projects${progress}`} />
      </Screen>
    );
  }
  return (
    <Screen {...headerProps}>
      <SyncNotice />
      <EmptyState
        icon="home-city-outline"
        title="No projects yet"
        message="A project holds one property’s plan, readings, photos and reports."
      >
        <Button label="New project" icon="plus" onPress={openForm} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    boxShadow: SHADOWS.floating,
  },
});
