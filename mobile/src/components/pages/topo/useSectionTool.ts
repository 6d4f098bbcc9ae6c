import {
  buildSection,
  findNearestPoint,
  getDistance,
  type NodeElevation,
  type Point,
  type Section,
  type Topo,
} from '@levelmark/core';
import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';

export interface SectionTool {
  isActive: boolean;
  /** The measured points that are chosen so far: none, A, or A and B. */
  endpoints: NodeElevation[];
  section: Section | undefined;
  toggleActive: () => void;
  /** Chooses the measured point nearest to `position`. A third one starts a new section. */
  selectEndpoint: (position: Point) => void;
}

export function useSectionTool(topo: Topo): SectionTool {
  const { haptics } = useAdapters();
  // Ids, so that the section follows a reading that a teammate changes. Undefined while inactive.
  const [nodeIds, setNodeIds] = useState<string[]>();
  const endpoints = useMemo(
    () =>
      compact(
        (nodeIds ?? []).map((nodeId) => topo.points.find((point) => point.nodeId === nodeId)),
      ),
    [nodeIds, topo],
  );
  const section = useMemo(() => {
    const [start, end] = endpoints;
    return start && end && getDistance(start, end) > 0 ? buildSection(topo, start, end) : undefined;
  }, [endpoints, topo]);

  const selectEndpoint = (position: Point): void => {
    const point = findNearestPoint(topo.points, position);
    const start = endpoints.length === 1 ? endpoints[0] : undefined;
    if (!point || point === start) return;
    haptics.signalSnap();
    setNodeIds(start ? [start.nodeId, point.nodeId] : [point.nodeId]);
  };

  return {
    isActive: nodeIds !== undefined,
    endpoints,
    section,
    toggleActive: () => setNodeIds(nodeIds ? undefined : []),
    selectEndpoint,
  };
}
