import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import { BrandMark } from '../common/BrandMark';

/** Continues the system's splash screen while fonts and the session load. */
export function LaunchView(): ReactElement {
  return (
    <View style={styles.view}>
      <BrandMark size={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.brand },
});
