import {
  describeSelectedElement,
  findSelectedElement,
  listWalls,
  type PlanSelection,
} from '@levelmark/core';
import { Select } from '@mantine/core';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useSession } from '../../../services/SessionContext';
import { useSurveyContext } from '../projectContext';
import type { PlanEditor } from './usePlanEditor';

/** Selects a part of the plan without a pointer. */
export function ElementPicker({ editor }: { editor: PlanEditor }): ReactElement {
  const { company, symbols } = useSession();
  const { content } = useSurveyContext();
  const selections: PlanSelection[] = [
    ...listWalls(content.plan.outline).map(({ wallKey }) => ({
      type: 'wall' as const,
      id: wallKey,
    })),
    ...content.planItems.map(({ id }) => ({ type: 'item' as const, id })),
    ...content.photoPins.map(({ id }) => ({ type: 'pin' as const, id })),
  ];
  const options = selections.flatMap((selection) => {
    const element = findSelectedElement(content, selection);
    return element
      ? [
          {
            value: selection.id,
            label: describeSelectedElement(element, content.plan, symbols, company.units).title,
          },
        ]
      : [];
  });

  return (
    <Select
      searchable
      label="Find on the plan"
      placeholder="Wall, room, crack or pin"
      nothingFoundMessage="Nothing found"
      data={sortBy(options, ['label'])}
      value={null}
      onChange={(value) =>
        editor.sendEvent({ type: 'select', selection: selections.find(({ id }) => id === value) })
      }
    />
  );
}
