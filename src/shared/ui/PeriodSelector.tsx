import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {PERIODS, type Period} from '@/shared/lib/periods';

import {SegmentedControl} from './SegmentedControl';

export function PeriodSelector(props: {
  value: Period;
  onChange(period: Period): void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      {...props}
      options={PERIODS}
      getLabel={period => t(`common.period.${period}`)}
    />
  );
}
