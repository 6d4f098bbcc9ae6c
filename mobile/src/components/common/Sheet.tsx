import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { useBackButton } from '../layout/useBackButton';
import { AppText } from './AppText';
import { BottomSheetFrame } from './BottomSheetFrame';
import { IconButton } from './IconButton';
import { SidePanelTopContext } from './sheetContexts';
import { SideSheetFrame } from './SideSheetFrame';

/** Aligns the title's first line with the close button. */
const TITLE_OFFSET = SPACING.md;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal sheet that is open while it is mounted: in the screen's side panel if it has one, and
 * otherwise at the bottom. It renders in the nearest `PortalProvider`.
 */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const panelTop = use(SidePanelTopContext);
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle !== undefined && <AppText variant="secondary">{subtitle}</AppText>}
        </View>
        <IconButton icon="close" label="Close" color={COLORS.secondaryText} onPress={onClose} />
      </View>
      {children}
    </>
  );
  return (
    <Portal>
      <View role="dialog" aria-label={title} aria-modal style={StyleSheet.absoluteFill}>
        {panelTop === undefined ? (
          <BottomSheetFrame onClose={onClose}>{content}</BottomSheetFrame>
        ) : (
          <SideSheetFrame panelTop={panelTop} onClose={onClose}>
            {content}
          </SideSheetFrame>
        )}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -SPACING.sm, flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1, paddingTop: TITLE_OFFSET },
});
