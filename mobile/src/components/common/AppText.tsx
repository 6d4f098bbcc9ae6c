import { preventMeasurementBreaks } from '@levelmark/core';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES } from '../../constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: string;
}

export function AppText({
  variant = 'body',
  color,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const canWrap = typeof children === 'string' && props.numberOfLines !== 1;
  return (
    <Text {...props} style={[TEXT_STYLES[variant], color !== undefined && { color }, style]}>
      {canWrap ? preventMeasurementBreaks(children) : children}
    </Text>
  );
}
