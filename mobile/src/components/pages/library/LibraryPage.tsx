import { type ReactElement, useState } from 'react';

import { Section } from '../../common/Section';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Columns } from '../../layout/Columns';
import { Screen } from '../../layout/Screen';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { DrawingDefaults } from './DrawingDefaults';
import { EquipmentList } from './EquipmentList';
import { SymbolGrid } from './SymbolGrid';

const SECTION_OPTIONS = [
  { value: 'symbols', label: 'Symbols' },
  { value: 'equipment', label: 'Equipment' },
  { value: 'defaults', label: 'Defaults' },
] as const;

function LibraryTabs(): ReactElement {
  const [section, setSection] = useState<(typeof SECTION_OPTIONS)[number]['value']>('symbols');
  return (
    <>
      <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {section === 'symbols' && <SymbolGrid />}
      {section === 'equipment' && <EquipmentList />}
      {section === 'defaults' && <DrawingDefaults />}
    </>
  );
}

function LibraryColumns(): ReactElement {
  return (
    <Columns isSideBySide>
      <Section title="Symbols">
        <SymbolGrid />
      </Section>
      <>
        <Section title="Equipment">
          <EquipmentList />
        </Section>
        <Section title="Defaults">
          <DrawingDefaults />
        </Section>
      </>
    </Columns>
  );
}

export function LibraryPage(): ReactElement {
  const isWideLayout = useIsWideLayout();
  return (
    <Screen
      title="Library"
      subtitle="Admins change these on the web site"
      hasBackButton={false}
      isFullWidth={isWideLayout}
    >
      {isWideLayout ? <LibraryColumns /> : <LibraryTabs />}
    </Screen>
  );
}
