import type { ComponentType } from 'react';

import type { WorkspaceMode } from '../../../navigation/types';
import { NoOutlineMode } from './NoOutlineMode';

export const MODE_COMPONENTS: Record<WorkspaceMode, ComponentType> = {
  plan: NoOutlineMode,

  elevations: NoOutlineMode,

  topo: NoOutlineMode,

  walls: NoOutlineMode,
};
