import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from './Icon';

/** Shows whether a step is done. It is not a control. */
export function CheckMark({isDone}: {isDone: boolean}): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t(isDone ? 'common.done' : 'common.notDone')}>
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        size={26}
        color={isDone ? 'primary' : 'outline'}
      />
    </View>
  );
}
