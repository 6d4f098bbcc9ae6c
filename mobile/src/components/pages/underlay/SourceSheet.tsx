import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../common/ActionSheet';
import type { UnderlaySource } from './useUnderlayImport';

interface SourceSheetProps {
  onSelect: (source: UnderlaySource) => void;
  /** Set when the plan has an underlay. */
  onRemove?: () => void;
  onClose: () => void;
}

export function SourceSheet({ onSelect, onRemove, onClose }: SourceSheetProps): ReactElement {
  const actions: SheetAction[] = [
    {
      icon: 'camera-outline',
      title: 'Take a photo',
      subtitle: 'Lay the plan flat and shoot straight down',
      onPress: () => onSelect('camera'),
    },
    {
      icon: 'image-outline',
      title: 'Choose a photo',
      subtitle: 'A sketch, a scan or a screenshot',
      onPress: () => onSelect('library'),
    },
    {
      icon: 'file-pdf-box',
      title: 'Choose a PDF',
      subtitle: 'Needs a connection',
      onPress: () => onSelect('pdf'),
    },
  ];
  if (onRemove)
    actions.push({
      icon: 'delete-outline',
      tone: 'danger',
      title: 'Remove underlay',
      subtitle: 'What you traced stays',
      onPress: onRemove,
    });
  return (
    <ActionSheet
      title={onRemove ? 'Replace underlay' : 'Import a plan'}
      actions={actions}
      onClose={onClose}
    />
  );
}
