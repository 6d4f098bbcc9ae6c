import type { SurveyContent } from '../records/content';
import type { Correction } from '../records/reading';
import type { SurveyNode } from './surveyNodes';

interface ReminderContext {
  content: SurveyContent;
  earlierContent?: SurveyContent;
  /** The node that was recorded just before. */
  previousNode?: SurveyNode;
  selected?: Correction;
}

interface CorrectionReminder {
  message: string;
  actionLabel: string;
  /** What the action selects. Undefined is no correction. */
  correctionId: string | undefined;
}

/** A follow-up copies corrections under new ids, so they match by name. */
function findCopy(content: SurveyContent, correction?: Correction): Correction | undefined {
  return content.corrections.find(({ name }) => name === correction?.name);
}

/** Returns a reminder if the `selected` correction may be wrong for the unmeasured `node`. */
export function findCorrectionReminder(
  node: SurveyNode,
  { content, earlierContent, previousNode, selected }: ReminderContext,
): CorrectionReminder | undefined {
  const earlierReading = earlierContent?.readings.find(({ nodeId }) => nodeId === node.nodeId);
  if (earlierContent && earlierReading) {
    const earlier = earlierContent.corrections.find(({ id }) => id === earlierReading.correctionId);
    const expected = findCopy(content, earlier);
    const isCoveringReplaced =
      (earlier && !expected) || (selected && !findCopy(earlierContent, selected));
    if (!isCoveringReplaced) {
      if (expected?.id === selected?.id) return undefined;
      return {
        message: `Last time: ${expected?.name ?? 'no correction'}`,
        actionLabel: 'Switch',
        correctionId: expected?.id,
      };
    }
  }

  if (!selected || !previousNode || previousNode.room?.id === node.room?.id) return undefined;
  const previousReading = content.readings.find(({ nodeId }) => nodeId === previousNode.nodeId);
  if (previousReading?.correctionId !== selected.id) return undefined;
  return {
    message: `New room. Still on ${selected.name}?`,
    actionLabel: 'Turn off',
    correctionId: undefined,
  };
}
