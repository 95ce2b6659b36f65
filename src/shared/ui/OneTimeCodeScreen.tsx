import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/apiTypes';
import {formatDuration} from '@/shared/lib/dates';
import {formatPhoneNumber} from '@/shared/lib/phoneNumbers';
import {useSecondsUntil} from '@/shared/lib/useSecondsUntil';

import {ErrorBanner} from './Banner';
import {Button, TextButton} from './Button';
import {CODE_LENGTH, CodeInput} from './CodeInput';
import {PageHeading} from './Headings';
import {ScreenContainer} from './ScreenContainer';
import {ScreenHeader} from './ScreenHeader';
import {ScrollBody} from './ScrollBody';
import {Row} from './Stack';
import {Text} from './Text';

interface OneTimeCodeScreenProps {
  title: string;
  /** The phone number or e-mail address that the code was sent to. */
  recipient: string;
  cooldownSeconds: number;
  editLabel: string;
  onEdit(): void;
  requestCode(): Promise<Schemas['CodeCooldown']>;
  submitCode(code: string): Promise<unknown>;
}

/** Takes a code that was just sent, and submits it as soon as the last digit is typed. */
export function OneTimeCodeScreen({
  title,
  recipient,
  cooldownSeconds,
  editLabel,
  onEdit,
  requestCode,
  submitCode,
}: OneTimeCodeScreenProps): ReactNode {
  const {t} = useTranslation();
  const [code, setCode] = useState('');
  const [cooldownEnd, setCooldownEnd] = useState(() =>
    getCooldownEnd(cooldownSeconds),
  );
  const remainingSeconds = useSecondsUntil(cooldownEnd);

  const submission = useMutation({
    mutationFn: submitCode,
    onError: error => {
      if (!hasErrorCode(error, 'unreachable')) {
        setCode('');
      }
    },
  });
  const resend = useMutation({
    mutationFn: requestCode,
    onMutate: submission.reset,
    onSuccess: result => setCooldownEnd(getCooldownEnd(result.cooldownSeconds)),
  });

  function changeCode(nextCode: string): void {
    if (submission.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    submission.reset();
    if (nextCode.length === CODE_LENGTH) {
      submission.mutate(nextCode);
    }
  }

  return (
    <ScreenContainer
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={code.length < CODE_LENGTH}
          isBusy={submission.isPending}
          onPress={() => submission.mutate(code)}
        />
      }>
      <ScrollBody>
        <PageHeading
          title={t('common.code.title')}
          subtitle={t('common.code.sentTo', {
            recipient: formatPhoneNumber(recipient),
          })}
        />
        <CodeInput
          label={t('common.code.label')}
          value={code}
          isInvalid={submission.isError}
          autoComplete="sms-otp"
          onChange={changeCode}
        />
        <ErrorBanner message={(submission.error ?? resend.error)?.message} />
        <Row wrap justify="space-between">
          {remainingSeconds > 0 ? (
            <Text color="textSecondary">
              {t('common.code.resendIn', {
                time: formatDuration(remainingSeconds),
              })}
            </Text>
          ) : (
            <TextButton
              label={t('common.code.resend')}
              isDisabled={resend.isPending}
              onPress={resend.mutate}
            />
          )}
          <TextButton label={editLabel} onPress={onEdit} />
        </Row>
      </ScrollBody>
    </ScreenContainer>
  );
}

function getCooldownEnd(cooldownSeconds: number): number {
  return Date.now() + cooldownSeconds * 1000;
}
