import type { ComponentType } from 'react';

import type { WorkspaceMode } from '../../../navigation/types';
import { ElevationsMode } from '../elevations/ElevationsMode';
import { TopoMode } from '../topo/TopoMode';
import { WallsMode } from '../walls/WallsMode';
import { PlanMode } from '../plan/PlanMode';

export const MODE_COMPONENTS: Record<WorkspaceMode, ComponentType> = {
  plan: PlanMode,
  elevations: ElevationsMode,
  topo: TopoMode,
  walls: WallsMode,
};
