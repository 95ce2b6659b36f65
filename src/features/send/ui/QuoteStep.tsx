import {useNavigation} from '@react-navigation/native';
import type {UseMutationResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '@/shared/api/ApiError';
import type {Schemas} from '@/shared/api/apiTypes';
import {ErrorBanner} from '@/shared/ui/Banner';
import {Button, TextButton} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {ParcelIllustration} from '@/shared/ui/ParcelIllustration';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';
import {StateMessage} from '@/shared/ui/StateMessage';

import {QuoteSummary} from './QuoteSummary';

interface QuoteStepProps {
  header: ReactNode;
  quoting: UseMutationResult<
    Schemas['Quote'],
    Error,
    Schemas['NewQuoteRequest']
  >;
  booking: UseMutationResult<Schemas['Parcel'], Error, string>;
  onRequestQuote(): void;
}

export function QuoteStep({
  header,
  quoting,
  booking,
  onRequestQuote,
}: QuoteStepProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (quoting.isError) {
    return (
      <ScreenContainer
        header={header}
        footer={
          <>
            <Button label={t('common.tryAgain')} onPress={onRequestQuote} />
            <TextButton
              label={t('send.quote.editDetails')}
              onPress={navigation.goBack}
            />
          </>
        }>
        <ScrollBody>
          <StateMessage
            illustration={<ParcelIllustration tone="warning" icon="refresh" />}
            title={t('send.quote.failedTitle')}
            message={t('send.quote.failedMessage', {
              reason: quoting.error.message,
            })}
          />
        </ScrollBody>
      </ScreenContainer>
    );
  }

  const quote = quoting.data;
  return (
    <ScreenContainer
      header={header}
      footer={
        <>
          <ErrorBanner
            message={
              hasErrorCode(booking.error, 'unreachable')
                ? t('send.quote.unconfirmed')
                : booking.error?.message
            }
          />
          {hasErrorCode(booking.error, 'quote_expired', 'quote_not_found') ? (
            <Button label={t('send.quote.renew')} onPress={onRequestQuote} />
          ) : (
            <Button
              label={t('send.quote.confirm')}
              isDisabled={!quote}
              isBusy={booking.isPending}
              onPress={() => quote && booking.mutate(quote.id)}
            />
          )}
        </>
      }>
      <ScrollBody>
        {quote ? (
          <QuoteSummary quote={quote} />
        ) : (
          <ListCard>
            <SkeletonRows />
          </ListCard>
        )}
      </ScrollBody>
    </ScreenContainer>
  );
}
