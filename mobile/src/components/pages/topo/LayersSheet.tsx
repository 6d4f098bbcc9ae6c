import { TOPO_LAYER_LABELS, type TopoLayers } from '@levelmark/core';
import type { ReactElement } from 'react';

import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { SwitchRow } from '../../common/SwitchRow';

interface LayersSheetProps {
  layers: TopoLayers;
  onChange: (layers: TopoLayers) => void;
  onClose: () => void;
}

export function LayersSheet({ layers, onChange, onClose }: LayersSheetProps): ReactElement {
  return (
    <Sheet title="Layers" onClose={onClose}>
      <RowGroup>
        {TOPO_LAYER_LABELS.map(({ layer, label }) => (
          <SwitchRow
            key={layer}
            title={label}
            value={layers[layer]}
            onValueChange={(isShown) => onChange({ ...layers, [layer]: isShown })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
