import type { ReactElement } from 'react';

import { COLORS } from '../../constants/theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const SELECTED_ICONS = { radio: 'radiobox-marked', checkbox: 'checkbox-marked' } as const;
const UNSELECTED_ICONS = { radio: 'radiobox-blank', checkbox: 'checkbox-blank-outline' } as const;

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  ...contentProps
}: OptionRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()}>
      <RowContent {...contentProps}>
        <Icon
          name={isSelected ? SELECTED_ICONS[role] : UNSELECTED_ICONS[role]}
          color={isSelected ? COLORS.brand : COLORS.mutedLine}
        />
      </RowContent>
    </Touchable>
  );
}
