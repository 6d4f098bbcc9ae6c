import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useHasLargeText } from '../layout/useHasLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron of a row that has `onPress`; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  subtitle,
  value,
  trailing,
  onPress,
  ...contentProps
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const isStacked = useHasLargeText();
  const content = (
    <RowContent
      {...contentProps}
      subtitle={isStacked ? compact([value, subtitle]).join('\n') : subtitle}
      footer={isStacked && trailing}
    >
      {value !== undefined && !isStacked && (
        <AppText variant="secondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {!isStacked && trailing}
      {hasChevron && <Icon name="chevron-right" color={COLORS.secondaryText} />}
    </RowContent>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  value: { maxWidth: '50%', textAlign: 'right' },
});
