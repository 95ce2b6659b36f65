import type {ReactNode} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({
  wrap,
  style,
  ...props
}: StackProps & {wrap?: boolean}): ReactNode {
  return (
    <Column
      gap="md"
      align="center"
      {...props}
      style={[
        {flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap'},
        style,
      ]}
    />
  );
}
