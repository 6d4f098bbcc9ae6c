import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { COLORS } from '../../constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 24, color = COLORS.text }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
