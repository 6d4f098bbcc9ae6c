import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, MAX_CONTROL_FONT_SCALE, SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  headerActions?: ReactNode;
  /** Makes the title a button. `label` is read by screen readers. */
  titleAction?: { label: string; onPress: () => void };
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = true,
  headerActions,
  titleAction,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The start side is as wide as the actions, which keeps the title centred.
  const [actionsWidth, setActionsWidth] = useState<number>(SIZES.touchTarget);
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
    style: styles.text,
  };
  const titles = (
    <>
      <View style={styles.titleLine}>
        <AppText role="heading" variant="title" {...textProps}>
          {title}
        </AppText>
        {titleAction && <Icon name="chevron-right" size={18} color={COLORS.secondaryText} />}
      </View>
      {subtitle ? (
        <AppText variant="caption" {...textProps}>
          {subtitle}
        </AppText>
      ) : null}
    </>
  );

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <View style={[styles.side, { width: actionsWidth }]}>
        {hasBackButton && (
          <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
        )}
      </View>
      {titleAction ? (
        <Touchable
          aria-label={`${titleAction.label}: ${title}, ${subtitle ?? ''}`}
          onPress={() => titleAction.onPress()}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <View
        style={styles.side}
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {headerActions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: SPACING.xs,
    paddingBottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: { minWidth: SIZES.touchTarget, flexDirection: 'row' },
  titles: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1, textAlign: 'center' },
});
