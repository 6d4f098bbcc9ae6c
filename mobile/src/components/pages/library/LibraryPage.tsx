import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '../../common/SegmentedControl';
import { Screen } from '../../layout/Screen';
import { DrawingDefaults } from './DrawingDefaults';
import { EquipmentList } from './EquipmentList';
import { SymbolGrid } from './SymbolGrid';

const SECTION_OPTIONS = [
  { value: 'symbols', label: 'Symbols' },
  { value: 'equipment', label: 'Equipment' },
  { value: 'defaults', label: 'Defaults' },
] as const;

export function LibraryPage(): ReactElement {
  const [section, setSection] = useState<(typeof SECTION_OPTIONS)[number]['value']>('symbols');
  return (
    <Screen title="Library" subtitle="Admins change these on the web site" hasBackButton={false}>
      <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {section === 'symbols' && <SymbolGrid />}
      {section === 'equipment' && <EquipmentList />}
      {section === 'defaults' && <DrawingDefaults />}
    </Screen>
  );
}
