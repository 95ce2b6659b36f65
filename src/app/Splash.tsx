import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Logo} from '@/shared/assets/Logo';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {Column} from '@/shared/ui/Stack';

/** Continues Android's launch screen. */
export function Splash(): ReactNode {
  const {t} = useTranslation();
  const colors = useThemeColors();
  return (
    <Column
      fill
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      align="center"
      justify="center"
      style={{backgroundColor: colors.header}}>
      <Logo size={120} />
    </Column>
  );
}
