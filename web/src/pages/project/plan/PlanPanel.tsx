import {
  findSelectedElement,
  formatArea,
  getPlanAreaM2,
  getPlanToolHint,
  isDraftTool,
  LIMITS,
  listCracks,
  PLAN_TOOL_LABELS,
} from '@levelmark/core';
import { Badge, Divider, Group, NativeSelect, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { CommitInput } from '../../../components/common/CommitInput';
import { FigureRow } from '../../../components/common/FigureRow';
import { Notice } from '../../../components/common/Notice';
import { useSession } from '../../../services/SessionContext';
import { SymbolGlyph } from '../../symbols/SymbolGlyph';
import { useSurveyContext } from '../projectContext';
import { DraftControls } from './DraftControls';
import { ElementPicker } from './ElementPicker';
import { NorthSelect } from './NorthSelect';
import { SelectionPanel } from './SelectionPanel';
import { rewordForMouse } from './tools';
import type { PlanEditor } from './usePlanEditor';

const SHORTCUTS = {
  Zoom: 'Wheel',
  Pan: 'Drag',
  Undo: 'Ctrl/⌘ Z',
  Redo: 'Ctrl/⌘ Shift Z',
  'Delete the selection': 'Delete',
  'Close a shape': 'Enter',
  Cancel: 'Esc',
};

function SymbolPicker({ editor: { state, sendEvent } }: { editor: PlanEditor }): ReactElement {
  const symbols = useSession().symbols.filter(({ deleted }) => !deleted);
  const selectedSymbol = symbols.find(({ id }) => id === state.symbolId);
  if (symbols.length === 0)
    return <Notice tone="warning" message="Your company has no symbols. An admin can add them." />;
  return (
    <NativeSelect
      label="Symbol to add"
      leftSection={selectedSymbol && <SymbolGlyph svgPath={selectedSymbol.svgPath} sizePx={22} />}
      data={symbols.map(({ id, name }) => ({ value: id, label: name }))}
      value={state.symbolId}
      onChange={(event) =>
        sendEvent({ type: 'selectTool', tool: 'symbol', symbolId: event.currentTarget.value })
      }
    />
  );
}

function PlanSummary(): ReactElement {
  const { units } = useSession().company;
  const { plan, planItems, photoPins } = useSurveyContext().content;
  const areaM2 = getPlanAreaM2(plan);

  return (
    <>
      <Divider mt="auto" />
      <FigureRow
        figures={[
          { label: 'Area', value: areaM2 === undefined ? '–' : formatArea(areaM2, units) },
          { label: 'Cracks', value: String(listCracks(planItems).length) },
          { label: 'Photo pins', value: String(photoPins.length) },
        ]}
      />
      <Stack gap={6} visibleFrom="md">
        {Object.entries(SHORTCUTS).map(([action, keys]) => (
          <Group key={action} justify="space-between">
            <Text size="sm" c="dimmed">
              {action}
            </Text>
            <Badge color="neutral">{keys}</Badge>
          </Group>
        ))}
      </Stack>
    </>
  );
}

interface PlanPanelProps {
  editor: PlanEditor;
  underlayControls: ReactNode;
}

export function PlanPanel({ editor, underlayControls }: PlanPanelProps): ReactElement {
  const { content } = useSurveyContext();
  const { state, sendEvent } = editor;
  const element = findSelectedElement(content, state.selection);
  const symbolPicker = state.tool === 'symbol' && <SymbolPicker editor={editor} />;

  if (element)
    return (
      <>
        {symbolPicker}
        <SelectionPanel key={state.selection?.id} element={element} editor={editor} />
      </>
    );

  return (
    <>
      <div>
        <Title order={2}>{PLAN_TOOL_LABELS[state.tool]}</Title>
        <Text size="sm" c="dimmed">
          {rewordForMouse(getPlanToolHint(state, content.plan))}
        </Text>
      </div>
      {symbolPicker}
      {state.tool === 'select' && <ElementPicker editor={editor} />}
      {state.tool === 'select' && <NorthSelect />}
      {isDraftTool(state, content.plan) && <DraftControls editor={editor} />}
      {state.tool === 'note' && state.draftPoints.length > 0 && (
        <CommitInput
          autoFocus
          label="New note"
          description="Press Enter to add it."
          maxLength={LIMITS.textLength}
          value=""
          onCommit={(text) => void sendEvent({ type: 'addNote', text })}
        />
      )}
      {underlayControls}
      <PlanSummary />
    </>
  );
}
