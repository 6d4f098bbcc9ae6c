import { PLAN_TOOL_LABELS, type PlanEditorEvent } from '@levelmark/core';
import { Button, Divider, Group, Stack, Switch, Tooltip } from '@mantine/core';
import { type HotkeyItem, useHotkeys } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/common/Icon';
import { UndoButtons } from '../../../components/layout/UndoButtons';
import { TOOLS } from './tools';
import type { PlanEditor } from './usePlanEditor';

export function PlanToolbar({ editor }: { editor: PlanEditor }): ReactElement {
  const { state, sendEvent } = editor;

  function bindHotkey(hotkey: string, editorEvent: PlanEditorEvent): HotkeyItem {
    return [
      hotkey,
      ({ target }) => {
        const isInOverlay =
          target instanceof Element && target.closest('[role=dialog], [role=menu]');
        if (!isInOverlay) sendEvent(editorEvent);
      },
    ];
  }

  useHotkeys([
    ...TOOLS.map(({ tool, hotkey }) => bindHotkey(hotkey, { type: 'selectTool', tool })),
    bindHotkey('Escape', { type: 'selectTool', tool: 'select' }),
    bindHotkey('Delete', { type: 'deleteSelection' }),
    bindHotkey('Backspace', { type: 'deleteSelection' }),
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
              w={{ base: 56, sm: 66 }}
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
