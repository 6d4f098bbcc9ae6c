import type { ReactElement } from 'react';

import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface SheetAction extends RowContentProps {
  /** Called after the sheet's `onClose`. */
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
