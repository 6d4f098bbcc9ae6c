import { TOPO_LAYER_LABELS } from '@levelmark/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SwitchRow } from '../../common/SwitchRow';
import { useWorkspace } from '../workspace/useWorkspace';

export function LayerSwitches(): ReactElement {
  const { topoLayers, setTopoLayers } = useWorkspace();
  return (
    <View>
      {TOPO_LAYER_LABELS.map(({ layer, label }) => (
        <SwitchRow
          key={layer}
          title={label}
          value={topoLayers[layer]}
          onValueChange={(isShown) => setTopoLayers({ ...topoLayers, [layer]: isShown })}
        />
      ))}
    </View>
  );
}
