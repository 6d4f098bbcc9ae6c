import type { ProjectContent } from '@levelmark/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useOpenedProject, useProject, useSyncNow, useSyncStatus } from '../../services/hooks';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { Screen } from './Screen';

function NotOnDeviceState(): ReactElement {
  const { isSyncing } = useSyncStatus();
  const syncNow = useSyncNow();
  if (isSyncing) return <LoadingState message="Downloading this project" />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Not on this device yet"
      message="Connect to the internet to download this project. After that it works offline."
    >
      <Button label="Try again" onPress={() => void syncNow()} />
    </EmptyState>
  );
}

interface ProjectContentLoaderProps {
  projectId: string;
  /** The screen's title until the content is ready. */
  title: string;
  hasBackButton?: boolean;
  children: (content: ProjectContent) => ReactNode;
}

/** Opens a project, and shows a whole screen for each state in which its content is not ready. */
export function ProjectContentLoader({
  projectId,
  title,
  hasBackButton = true,
  children,
}: ProjectContentLoaderProps): ReactNode {
  const navigation = useNavigation();
  const project = useProject(projectId);
  const state = useOpenedProject(projectId);
  if (state.status === 'ready') return children(state.content);
  return (
    <Screen title={title} subtitle={project?.clientName} hasBackButton={hasBackButton}>
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'notOnDevice' && <NotOnDeviceState />}
      {state.status === 'failed' && (
        <EmptyState
          icon="database-alert-outline"
          title="Couldn’t open this project"
          message="Nothing has been deleted. Check that the device has free space, or restart it, and try again."
        >
          <Button label="Try again" onPress={state.retry} />
        </EmptyState>
      )}
      {state.status === 'missing' && (
        <EmptyState
          icon="delete-outline"
          title="This project was deleted"
          message="For 30 days you can restore it from Settings, under Recently deleted."
        >
          {hasBackButton && (
            <Button
              label="Back to projects"
              onPress={() =>
                navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Projects' }))
              }
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
