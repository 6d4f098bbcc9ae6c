import { isDraftTool, pointSchema } from '@levelmark/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useMember } from '../../../services/hooks';
import { reportError } from '../../../services/reportError';
import { getSurveyStateKey } from '../../../services/storage/surveyState';
import { showErrorToast } from '../../common/toast';
import { useWorkspace } from '../workspace/useWorkspace';
import type { PlanEditor } from './usePlanEditor';
import { getEditorBounds, getFramingKey } from './usePlanFraming';

const storedDraftSchema = z.object({
  tool: z.enum(['outline', 'room']),
  points: z.array(pointSchema),
  /** A draft does not fit a plan that has since been replaced or rescaled. */
  framingKey: z.string(),
});

/** Stores the unclosed outline or room on the device, and restores it when the plan opens again. */
export function useStoredDraft({ state, dispatch }: PlanEditor): void {
  const { content, canvas, focusId } = useWorkspace();
  const { keyValueStore, crashReporter } = useAdapters();
  const storageKey = getSurveyStateKey(useMember().id, 'planDraft.v1', content.survey.id);
  const framingKey = getFramingKey(content.plan);
  const hasDraft = isDraftTool(state, content.plan) && state.draftPoints.length > 0;
  const draftJson = hasDraft
    ? JSON.stringify({ tool: state.tool, points: state.draftPoints, framingKey })
    : undefined;

  const restoreDraft = useEffectEvent(async (json: string) => {
    // A draft that was started during the read has replaced the stored one.
    if (state.draftPoints.length > 0) return;
    const {
      tool,
      points,
      framingKey: storedFramingKey,
    } = storedDraftSchema.parse(JSON.parse(json));
    if (storedFramingKey !== framingKey) {
      await keyValueStore.removeItem(storageKey);
      return;
    }
    dispatch({ type: 'restoreDraft', tool, points });
    canvas.fitBounds(getEditorBounds(content, points));
  });
  // The record that the route selects stays in view until the user chooses to draw.
  const isDeferred = focusId !== undefined && !isDraftTool(state, content.plan);
  useEffect(() => {
    if (isDeferred) return undefined;
    let isCurrent = true;
    keyValueStore
      .getItem(storageKey)
      .then(async (json) => {
        if (isCurrent && json !== null) await restoreDraft(json);
      })
      .catch((error: unknown) => {
        reportError(crashReporter, 'readPlanDraft', error);
        showErrorToast('Couldn’t load the unfinished shape.');
      });
    return () => {
      isCurrent = false;
    };
  }, [keyValueStore, crashReporter, storageKey, isDeferred]);

  // The editor starts without a draft, which must not erase the stored one.
  const writtenJsonRef = useRef(draftJson);
  useEffect(() => {
    if (writtenJsonRef.current === draftJson) return;
    writtenJsonRef.current = draftJson;
    const write = draftJson
      ? keyValueStore.setItem(storageKey, draftJson)
      : keyValueStore.removeItem(storageKey);
    write.catch((error: unknown) => {
      reportError(crashReporter, 'writePlanDraft', error);
      showErrorToast('Couldn’t save the unfinished shape. Close it before you leave.');
    });
  }, [keyValueStore, crashReporter, storageKey, draftJson]);
}
