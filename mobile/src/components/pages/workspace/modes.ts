import type { ComponentType } from 'react';

import type { WorkspaceMode } from '../../../navigation/types';
import { ElevationsMode } from '../elevations/ElevationsMode';
import { WallsMode } from '../walls/WallsMode';
import { PlanMode } from '../plan/PlanMode';
import { NoOutlineMode } from './NoOutlineMode';

export const MODE_COMPONENTS: Record<WorkspaceMode, ComponentType> = {
  plan: PlanMode,

  elevations: ElevationsMode,

  topo: NoOutlineMode,

  walls: WallsMode,
};
