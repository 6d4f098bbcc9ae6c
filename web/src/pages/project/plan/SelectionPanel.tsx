import { describeSelectedElement, type SelectedElement } from '@levelmark/core';
import { Button, Group, Text, Title } from '@mantine/core';
import { mdiClose, mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { useSession } from '../../../services/SessionContext';
import { useSurveyContext } from '../projectContext';
import { DistanceInput } from './DistanceInput';
import { ItemFields } from './ItemFields';
import { PhotoPinFields } from './PhotoPinFields';
import type { PlanEditor } from './usePlanEditor';

interface SelectionPanelProps {
  element: SelectedElement;
  editor: PlanEditor;
}

export function SelectionPanel({
  element,
  editor: { sendEvent },
}: SelectionPanelProps): ReactElement {
  const { company, symbols } = useSession();
  const { plan } = useSurveyContext().content;
  const { title, detail } = describeSelectedElement(element, plan, symbols, company.units);

  return (
    <>
      <Group justify="space-between" wrap="nowrap" align="flex-start">
        <div>
          <Title order={2}>{title}</Title>
          <Text size="sm" c="dimmed" lineClamp={2}>
            {detail}
          </Text>
        </div>
        <IconButton
          icon={mdiClose}
          label="Deselect"
          onClick={() => sendEvent({ type: 'select', selection: undefined })}
        />
      </Group>
      {element.type === 'item' && <ItemFields item={element.item} />}
      {element.type === 'pin' && <PhotoPinFields pin={element.pin} />}
      {element.type === 'wall' ? (
        <>
          <DistanceInput
            label="Length"
            lengthM={plan.isScaled ? element.wall.lengthM : undefined}
            onCommit={(lengthM) => sendEvent({ type: 'setWallLength', lengthM })}
          />
          <Button variant="default" onClick={() => sendEvent({ type: 'splitWall' })}>
            Add a corner
          </Button>
          <Button
            mt="auto"
            variant="light"
            color="danger"
            onClick={() => sendEvent({ type: 'clearOutline' })}
          >
            Redraw the outline
          </Button>
        </>
      ) : (
        <Button
          mt="auto"
          variant="light"
          color="danger"
          leftSection={<Icon path={mdiTrashCanOutline} />}
          onClick={() => sendEvent({ type: 'deleteSelection' })}
        >
          Delete
        </Button>
      )}
    </>
  );
}
