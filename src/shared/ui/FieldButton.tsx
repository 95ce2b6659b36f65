import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

import {IconButton} from './IconButton';

/** An action at the end of a TextField. */
export function FieldButton(
  props: ComponentProps<typeof IconButton>,
): ReactNode {
  return (
    <View style={{marginRight: -spacing.md}}>
      <IconButton color="primary" {...props} />
    </View>
  );
}
