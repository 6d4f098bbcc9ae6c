import type { SheetAction } from '../../common/ActionSheet';
import type { UnderlaySource } from './useUnderlayImport';

/** `onRemove` is set when the plan has an underlay. */
export function listSourceActions(
  onSelect: (source: UnderlaySource) => void,
  onRemove: (() => void) | undefined,
): SheetAction[] {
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
  return actions;
}
