import {
  createTombstone,
  formatCoordinates,
  getProjectCoordinates,
  type Project,
} from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useSaveRecords } from '../../../services/hooks';
import { ActionSheet, type SheetAction } from '../../common/ActionSheet';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { IconButton } from '../../common/IconButton';
import { showErrorToast, showToast } from '../../common/toast';

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=';

export function ProjectMenu({
  project,
  onDeleted,
}: {
  project: Project;
  onDeleted?: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { sharing } = useAdapters();
  const saveRecords = useSaveRecords();
  const [openSheet, setOpenSheet] = useState<'actions' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const coordinates = getProjectCoordinates(project);
  const destination = coordinates ? formatCoordinates(coordinates) : project.address;

  const openMap = (): void => {
    sharing
      .openUrl(MAP_URL_PREFIX + encodeURIComponent(destination))
      .catch(() => showErrorToast('No maps app is installed'));
  };
  const deleteProject = (): void => {
    if (!saveRecords([createTombstone(project)])) return;
    showToast('Moved to Recently deleted');
    onDeleted?.();
  };
  const mapAction: SheetAction = {
    title: 'Open in Maps',
    icon: 'map-marker-outline',
    onPress: openMap,
  };
  const actions: SheetAction[] = [
    {
      title: 'Edit project',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ProjectForm', { projectId: project.id }),
    },
    ...(destination ? [mapAction] : []),
    {
      title: 'Delete project',
      icon: 'delete-outline',
      tone: 'danger',
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Project actions"
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title={project.clientName}
          subtitle={project.address || undefined}
          actions={actions}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this project?"
          message="It is removed for everyone in your company, and its report links stop working. You can restore it for 30 days."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteProject}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
