import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  requestSignInCode,
  verifySignInCode,
} from '@/entities/session/api/sessionApi';
import {startSession} from '@/entities/session/model/sessionStore';
import {useDevice} from '@/shared/device/DeviceContext';
import {createRequestId} from '@/shared/lib/createRequestId';
import type {ScreenProps} from '@/shared/navigation/routes';
import {OneTimeCodeScreen} from '@/shared/ui/OneTimeCodeScreen';

export function SignInCodeScreen({
  navigation,
  route,
}: ScreenProps<'SignInCode'>): ReactNode {
  const {t} = useTranslation();
  const services = useDevice();
  const {identifier, cooldownSeconds} = route.params;
  const [requestId] = useState(createRequestId);

  async function signIn(code: string): Promise<void> {
    await startSession(
      services,
      await verifySignInCode({identifier, code, requestId}),
    );
  }

  return (
    <OneTimeCodeScreen
      title={t('signIn.title')}
      recipient={identifier}
      cooldownSeconds={cooldownSeconds}
      editLabel={t(
        identifier.includes('@')
          ? 'signIn.email.change'
          : 'signIn.phone.change',
      )}
      onEdit={navigation.goBack}
      requestCode={() => requestSignInCode(identifier)}
      submitCode={signIn}
    />
  );
}
