import {
  convertReadingToEntry,
  formatElevation,
  formatEntry,
  formatWallProfileTitle,
  getElevationUnit,
  getPlumbInstrument,
  listStationRows,
  type StationRow,
  type WallProfileHistory,
  ZEROED_INSTRUMENT,
} from '@levelmark/core';
import { Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { CommitInput } from '../../../components/common/CommitInput';
import { type Column, DataTable } from '../../../components/common/DataTable';
import { useSession } from '../../../services/SessionContext';
import { useSurveyContext } from '../projectContext';
import { correctStation } from './correctStation';

export function StationTable({ history }: { history: WallProfileHistory }): ReactElement {
  const { units } = useSession().company;
  const { editor } = useSurveyContext();
  const { profile } = history;
  const isPlumb = profile.profileType === 'plumb';
  const hasEarlier = history.earlier.length > 0;
  const instrument = isPlumb ? getPlumbInstrument(profile) : ZEROED_INSTRUMENT;
  const entryName = isPlumb ? 'Gap' : 'Reading';

  function renderEntry({ distM, valueMm, label }: StationRow): ReactElement {
    const saveEntry = (text: string): string | undefined => {
      const result = correctStation(profile, distM, text, units);
      if ('error' in result) return result.error;
      editor.saveEdit([result.profile]);
    };
    return (
      <CommitInput
        aria-label={`${entryName} at ${label}`}
        value={formatEntry(convertReadingToEntry(valueMm, instrument), !isPlumb, units)}
        onCommit={saveEntry}
      />
    );
  }

  function createValueColumn(
    header: string,
    field: 'valueMm' | 'earlierMm' | 'changeMm',
  ): Column<StationRow> {
    const renderCell = ({ [field]: valueMm }: StationRow): ReactElement => (
      <Text inherit textWrap="nowrap">
        {valueMm === undefined ? '–' : formatElevation(valueMm, units)}
      </Text>
    );
    return { header, align: 'right', renderCell };
  }

  const columns = compact<Column<StationRow> | false>([
    { header: isPlumb ? 'Height' : 'Station', renderCell: ({ label }) => label },
    { header: `${entryName} (${getElevationUnit(units)})`, widthPx: 110, renderCell: renderEntry },
    isPlumb && createValueColumn('Reading', 'valueMm'),
    hasEarlier && createValueColumn('Earlier', 'earlierMm'),
    hasEarlier && createValueColumn('Change', 'changeMm'),
  ]);

  return (
    <DataTable
      isCompact
      label={`Stations of ${formatWallProfileTitle(history, units)}`}
      columns={columns}
      rows={listStationRows(history, units)}
      getRowKey={({ distM }) => distM}
    />
  );
}
