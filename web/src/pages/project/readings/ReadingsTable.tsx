import {
  formatElevation,
  formatElevationValue,
  formatNodeName,
  getElevationUnit,
  type NodeElevation,
  type SurveyNode,
} from '@levelmark/core';
import { Badge, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { CommitInput } from '../../../components/common/CommitInput';
import { DataTable } from '../../../components/common/DataTable';
import { useSession } from '../../../services/SessionContext';
import { useSurveyContext } from '../projectContext';
import { correctReading } from './correctReading';

export interface ReadingRow extends NodeElevation {
  node: SurveyNode;
  isOutlier: boolean;
}

interface ReadingsTableProps {
  rows: readonly ReadingRow[];
  onSelect: (nodeId: string) => void;
}

export function ReadingsTable({ rows, onSelect }: ReadingsTableProps): ReactElement {
  const { units } = useSession().company;
  const { editor } = useSurveyContext();

  function renderPoint({ node, correction, valueMm, isOutlier }: ReadingRow): ReactElement {
    return (
      <>
        <Text size="sm" fw={500}>
          {formatNodeName(node)}
        </Text>
        <Text size="xs" c="dimmed">
          {compact([
            node.room?.label,
            correction && `${formatElevation(valueMm, units)} after ${correction.name}`,
          ]).join(' · ')}
        </Text>
        {isOutlier && <Badge color="warning">Check this reading</Badge>}
      </>
    );
  }

  function renderValue({ node, reading, correction }: ReadingRow): ReactElement {
    if (!reading) return <Badge>Reference</Badge>;
    const saveValue = (text: string): string | undefined => {
      const result = correctReading(reading, text, units, correction?.offsetMm);
      if ('error' in result) return result.error;
      editor.saveEdit([result]);
    };
    return (
      <div data-node-id={node.nodeId}>
        <CommitInput
          aria-label={`Reading at ${formatNodeName(node)}`}
          value={formatElevationValue(reading.valueMm, units)}
          onCommit={saveValue}
          onFocus={() => onSelect(node.nodeId)}
        />
      </div>
    );
  }

  const columns = [
    { header: 'Point', renderCell: renderPoint },
    { header: `Measured (${getElevationUnit(units)})`, widthPx: 130, renderCell: renderValue },
  ];
  return (
    <DataTable
      isCompact
      label="Readings"
      columns={columns}
      rows={rows}
      getRowKey={({ nodeId }) => nodeId}
    />
  );
}
