import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { Screen } from '../../layout/Screen';

export function ScanIntroduction({ onStart }: { onStart: () => void }): ReactElement {
  return (
    <Screen title="Scan" footer={<Button label="Start scan" icon="cube-scan" onPress={onStart} />}>
      <View style={styles.content}>
        <EmptyState
          icon="cube-scan"
          title="Scan the floor, room by room"
          message="The rooms are joined into one outline, which you review before it goes on the plan."
        />
        <RowGroup>
          <ListRow
            icon="lightbulb-on-outline"
            title="Turn on the lights"
            subtitle="Dark rooms, mirrors and glass scan poorly"
          />
          <ListRow
            icon="walk"
            title="Walk slowly along the walls"
            subtitle="Aim at each wall, down to the floor"
          />
          <ListRow
            icon="door-open"
            title="Tap Next room at each doorway"
            subtitle="Keep the camera up as you walk through"
          />
        </RowGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { marginVertical: 'auto' } });
