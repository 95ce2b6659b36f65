import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

import {IconTile} from './IconTile';
import {Touchable} from './Touchable';
import {useToast} from './useToast';

export function CallButton({
  name,
  phone,
}: {
  name: string;
  phone: string;
}): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();

  function openDialer(): void {
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast({title: t('common.cannotCall'), icon: 'phone-off'}),
    );
  }

  return (
    <Touchable
      aria-label={t('common.call', {name})}
      hitSlop={spacing.xxs}
      onPress={openDialer}>
      <IconTile icon="phone-outline" tone="primary" />
    </Touchable>
  );
}
