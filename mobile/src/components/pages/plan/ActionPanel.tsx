import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, SIZES, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { ToolButton, type ToolButtonProps } from './ToolButton';

interface ActionPanelProps {
  title: string;
  detail: string;
  exitLabel: string;
  onExit: () => void;
  actions: readonly ToolButtonProps[];
}

/** As tall as the toolbar that it replaces, so that the canvas does not resize under the finger. */
export function ActionPanel({
  title,
  detail,
  exitLabel,
  onExit,
  actions,
}: ActionPanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <View accessible aria-live="polite" style={styles.titles}>
          <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {detail}
          </AppText>
        </View>
        <Button variant="link" label={exitLabel} onPress={onExit} />
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ToolButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs },
  header: {
    height: SIZES.keypadKey,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  titles: { flex: 1, gap: SPACING.xs / 2 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
