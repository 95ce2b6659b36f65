import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDevice} from '@/shared/device/DeviceContext';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';

import {signOut} from '../model/sessionStore';

export function SignOutSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const services = useDevice();
  return (
    <ConfirmSheet
      title={t('common.signOut.title')}
      message={t('common.signOut.message')}
      confirmButton={{
        label: t('common.signOut.confirm'),
        tone: 'error',
        onPress: () => signOut(services),
      }}
      cancelLabel={t('common.signOut.cancel')}
      onClose={onClose}
    />
  );
}
