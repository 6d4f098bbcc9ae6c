import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { OptionSheet, type Selection } from './OptionSheet';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends Selection<Value> {
  label: string;
  hint?: string;
}

export function SelectField<Value extends string | number | undefined>({
  label,
  hint,
  ...selection
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel =
    selection.options.find(({ value }) => value === selection.value)?.label ?? 'Choose';
  return (
    <FieldFrame label={label} hint={hint}>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText style={styles.value}>{valueLabel}</AppText>
        <Icon name="chevron-down" color={COLORS.secondaryText} />
      </Touchable>
      {isOpen && <OptionSheet title={label} {...selection} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, padding: SPACING.md, flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
