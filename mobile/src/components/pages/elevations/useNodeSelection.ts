import {
  buildElevationGrid,
  createElevationGridSelector,
  type ElevationGrid,
  findGridNode,
  findNextNode,
  getPlanBounds,
  listEarlierSurveys,
  type PlanNode,
  type SurveyContent,
  type SurveyNode,
} from '@levelmark/core';
import { useMemo, useState } from 'react';

import { useWorkspace } from '../workspace/useWorkspace';
import { useFollowNode } from './useFollowNode';

interface SelectionState {
  nodeId?: string;
  /** The node that was recorded last, unless the user has tapped another since. */
  previousNodeId?: string;
  skippedNodeIds: readonly string[];
}

export interface NodeSelection {
  grid: ElevationGrid;
  /** The latest earlier survey of this floor that has readings. */
  earlierContent: SurveyContent | undefined;
  selectedNode: SurveyNode | undefined;
  previousNode: SurveyNode | undefined;
  selectNode: (node: PlanNode) => void;
  /** Selects a node that is not on the grid. It is kept once it has a reading. */
  addNode: (node: PlanNode) => void;
  /** Selects the next unmeasured node of the route, or none at its end. */
  selectNextNode: (outcome: 'recorded' | 'skipped') => void;
  /** Selects the first unmeasured node of the route that starts at `referenceNodeId`. */
  startRoute: (referenceNodeId: string | undefined) => void;
  clearSelection: () => void;
}

/** Tracks the node that is being measured, and keeps it in view. */
export function useNodeSelection(): NodeSelection {
  const { content, projectContent, canvas } = useWorkspace();
  const [state, setState] = useState<SelectionState>({ skippedNodeIds: [] });
  const [addedNode, setAddedNode] = useState<PlanNode>();
  const [selectGrid] = useState(createElevationGridSelector);

  const earlierContent = listEarlierSurveys(projectContent.surveys, content.survey)
    .filter(({ readings }) => readings.length > 0)
    .at(-1);
  const pendingNode = addedNode?.nodeId === state.nodeId ? addedNode : undefined;
  const grid = useMemo(
    () => selectGrid(content, earlierContent, pendingNode && [pendingNode]),
    [selectGrid, content, earlierContent, pendingNode],
  );
  const selectedNode = findGridNode(grid, state.nodeId);
  const followNode = useFollowNode(selectedNode);

  const clearSelection = (): void => {
    setState({ skippedNodeIds: [] });
    canvas.fitBounds(getPlanBounds(content));
  };

  const selectNode = (node: PlanNode): void => {
    setState({ nodeId: node.nodeId, skippedNodeIds: state.skippedNodeIds });
    if (content.survey.referenceNodeId !== undefined) followNode(node);
  };

  const addNode = (node: PlanNode): void => {
    setAddedNode(node);
    selectNode(node);
  };

  const selectNextNode = (outcome: 'recorded' | 'skipped'): void => {
    if (!selectedNode) return;
    const nextNode = findNextNode(
      grid.route,
      selectedNode,
      new Set([...grid.elevationsByNodeId.keys(), ...state.skippedNodeIds]),
    );
    if (!nextNode) {
      clearSelection();
      return;
    }
    const changes =
      outcome === 'recorded'
        ? { previousNodeId: selectedNode.nodeId }
        : { skippedNodeIds: [...state.skippedNodeIds, selectedNode.nodeId] };
    setState({ ...state, ...changes, nodeId: nextNode.nodeId });
    followNode(nextNode);
  };

  const startRoute = (referenceNodeId: string | undefined): void => {
    const { route, elevationsByNodeId } = buildElevationGrid(
      { ...content, survey: { ...content.survey, referenceNodeId } },
      earlierContent,
    );
    const firstNode = findNextNode(route, undefined, new Set(elevationsByNodeId.keys()));
    setState({ nodeId: firstNode?.nodeId, skippedNodeIds: [] });
    if (firstNode) followNode(firstNode);
  };

  return {
    grid,
    earlierContent,
    selectedNode,
    previousNode: findGridNode(grid, state.previousNodeId),
    selectNode,
    addNode,
    selectNextNode,
    startRoute,
    clearSelection,
  };
}
