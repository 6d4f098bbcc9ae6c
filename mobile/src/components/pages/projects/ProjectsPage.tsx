import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES } from '../../../constants/theme';
import { useProjectSummaries } from '../../../services/hooks';
import { EmptyState } from '../../common/EmptyState';
import { ProjectContentLoader } from '../../layout/ProjectContentLoader';
import { useFocusedValue } from '../../layout/useFocusedValue';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { ProjectDetailPage } from '../projectDetail/ProjectDetailPage';
import { ProjectsPane } from './ProjectsPane';
import { useKeepProjectOpen } from './useKeepProjectOpen';

/** The list of projects and, on a wide screen, the selected project beside it. */
export function ProjectsPage({
  selectedProjectId,
}: {
  selectedProjectId: string | undefined;
}): ReactElement {
  const summaries = useFocusedValue(useProjectSummaries());
  const isWideLayout = useIsWideLayout();
  useKeepProjectOpen(selectedProjectId);
  if (!isWideLayout || summaries.length === 0) return <ProjectsPane summaries={summaries} />;

  const project = summaries.find((summary) => summary.project.id === selectedProjectId)?.project;
  return (
    <View style={styles.page}>
      <View style={styles.list}>
        <ProjectsPane summaries={summaries} selectedProjectId={selectedProjectId} />
      </View>
      <View style={styles.detail}>
        {project ? (
          <ProjectContentLoader
            key={project.id}
            projectId={project.id}
            title="Project"
            hasBackButton={false}
          >
            {(content) => <ProjectDetailPage content={content} hasBackButton={false} />}
          </ProjectContentLoader>
        ) : (
          <EmptyState
            icon="home-search-outline"
            title="Choose a project"
            message="Its surveys, photos and reports open here."
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  list: { width: SIZES.sidePanelWidth, borderRightWidth: 1, borderRightColor: COLORS.divider },
  detail: { flex: 1 },
});
