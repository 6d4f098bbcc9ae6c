import type { WallDirection } from '@levelmark/core';
import { Button, Group, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { mdiArrowDown, mdiArrowLeft, mdiArrowRight, mdiArrowUp } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/common/Icon';
import { useSession } from '../../../services/SessionContext';
import { useSurveyContext } from '../projectContext';
import { DISTANCE_EXAMPLES, parseDistance } from './parseDistance';
import type { PlanEditor } from './usePlanEditor';

const DIRECTIONS: { direction: WallDirection; icon: string }[] = [
  { direction: 'left', icon: mdiArrowLeft },
  { direction: 'up', icon: mdiArrowUp },
  { direction: 'down', icon: mdiArrowDown },
  { direction: 'right', icon: mdiArrowRight },
];

/** Adds walls of typed length to an unfinished outline or room, and closes it. */
export function DraftControls({
  editor: { state, sendEvent },
}: {
  editor: PlanEditor;
}): ReactElement {
  const { units } = useSession().company;
  const { plan } = useSurveyContext().content;
  const form = useForm({ initialValues: { length: '' } });

  function addWall(direction: WallDirection): void {
    const result = parseDistance(form.values.length, units);
    if ('error' in result) form.setFieldError('length', result.error);
    else sendEvent({ type: 'addDraftWall', direction, lengthM: result.lengthM });
  }

  return (
    <>
      {plan.isScaled && (
        <>
          <TextInput
            label="Length of the next wall"
            placeholder={DISTANCE_EXAMPLES[units]}
            {...form.getInputProps('length')}
          />
          <Group grow gap="xs">
            {DIRECTIONS.map(({ direction, icon }) => (
              <Button
                key={direction}
                variant="light"
                px={0}
                aria-label={`Add wall ${direction}`}
                onClick={() => addWall(direction)}
              >
                <Icon path={icon} />
              </Button>
            ))}
          </Group>
        </>
      )}
      {state.draftPoints.length > 0 && (
        <Group grow gap="xs">
          <Button variant="default" onClick={() => sendEvent({ type: 'discardDraft' })}>
            Discard
          </Button>
          <Button onClick={() => sendEvent({ type: 'closeDraft' })}>Close shape</Button>
        </Group>
      )}
    </>
  );
}
