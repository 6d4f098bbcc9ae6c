import { PLAN_TOOL_LABELS } from '@levelmark/core';
import { Button, Divider, Group, Stack, Switch, Tooltip } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/common/Icon';
import { UndoButtons } from '../../../components/layout/UndoButtons';
import { TOOLS } from './tools';
import type { PlanEditor } from './usePlanEditor';

export function PlanToolbar({ editor }: { editor: PlanEditor }): ReactElement {
  const { state, sendEvent } = editor;

  useHotkeys([
    ...TOOLS.map(({ tool, hotkey }): [string, () => void] => [
      hotkey,
      () => sendEvent({ type: 'selectTool', tool }),
    ]),
    ['Escape', () => sendEvent({ type: 'selectTool', tool: 'select' })],
    ['Delete', () => sendEvent({ type: 'deleteSelection' })],
    ['Backspace', () => sendEvent({ type: 'deleteSelection' })],
  ]);
  useHotkeys(
    state.draftPoints.length > 1 ? [['Enter', () => sendEvent({ type: 'closeDraft' })]] : [],
    ['INPUT', 'BUTTON', 'A'],
  );

  return (
    <>
      <Group p={6} gap={2} role="group" aria-label="Drawing tools">
        {TOOLS.map(({ tool, icon, hotkey }) => (
          <Tooltip key={tool} label={`Press ${hotkey}`}>
            <Button
              h={52}
              w={66}
              px={0}
              radius="md"
              fz="xs"
              variant={state.tool === tool ? 'filled' : 'subtle'}
              aria-pressed={state.tool === tool}
              onClick={() => sendEvent({ type: 'selectTool', tool })}
            >
              <Stack component="span" gap={4} align="center">
                <Icon path={icon} sizePx={22} />
                {PLAN_TOOL_LABELS[tool]}
              </Stack>
            </Button>
          </Tooltip>
        ))}
        <Switch
          label="Snap"
          ml="auto"
          px="xs"
          withThumbIndicator={false}
          checked={state.isSnapEnabled}
          onChange={() => sendEvent({ type: 'toggleSnap' })}
        />
        <UndoButtons editor={editor} />
      </Group>
      <Divider />
    </>
  );
}
