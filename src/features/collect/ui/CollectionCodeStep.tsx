import type {UseMutationResult} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useCanWrite} from '@/entities/station/model/useCanWrite';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {hasErrorCode} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/apiTypes';
import {ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {ChoiceRow} from '@/shared/ui/ChoiceRow';
import {CODE_LENGTH, CodeInput} from '@/shared/ui/CodeInput';
import {PageHeading} from '@/shared/ui/Headings';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';

import {RecipientCard} from './RecipientCard';
import {ResendCodeButton} from './ResendCodeButton';

interface CollectionCodeStepProps {
  header: ReactNode;
  parcel: Schemas['Parcel'];
  collection: UseMutationResult<
    Schemas['Parcel'],
    Error,
    Schemas['CollectionRequest']
  >;
}

export function CollectionCodeStep({
  header,
  parcel,
  collection,
}: CollectionCodeStepProps): ReactNode {
  const {t} = useTranslation();
  const canWrite = useCanWrite();
  const [code, setCode] = useState('');
  const [idChecked, setIdChecked] = useState(false);

  function changeCode(nextCode: string): void {
    if (collection.isPending) {
      return;
    }
    setCode(nextCode);
    collection.reset();
    if (nextCode.length === CODE_LENGTH) {
      Keyboard.dismiss();
    }
  }

  function clearWrongCode(error: Error): void {
    if (hasErrorCode(error, 'wrong_code')) {
      setCode('');
    }
  }

  return (
    <ScreenContainer
      header={header}
      footer={
        <Button
          label={t('collect.release')}
          isDisabled={!canWrite || !idChecked || code.length < CODE_LENGTH}
          isBusy={collection.isPending}
          onPress={() =>
            collection.mutate(
              {parcelId: parcel.id, code, idChecked},
              {onError: clearWrongCode},
            )
          }
        />
      }>
      <ScrollBody>
        <WriteBlockedBanner />
        <RecipientCard parcel={parcel} />
        <PageHeading
          variant="title"
          title={t('collect.codeTitle')}
          subtitle={t('collect.codeHint')}
        />
        <CodeInput
          label={t('collect.codeTitle')}
          value={code}
          isInvalid={hasErrorCode(collection.error, 'wrong_code')}
          onChange={changeCode}
        />
        <ErrorBanner message={collection.error?.message} />
        <ListCard>
          <ChoiceRow
            role="checkbox"
            title={t('collect.idChecked')}
            isChecked={idChecked}
            onChange={setIdChecked}
          />
        </ListCard>
        <ResendCodeButton parcel={parcel} />
      </ScrollBody>
    </ScreenContainer>
  );
}
