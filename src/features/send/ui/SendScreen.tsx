import {yupResolver} from '@hookform/resolvers/yup';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {bookParcel, createQuote} from '@/entities/parcel/api/parcelApi';
import {useParcelMutation} from '@/entities/parcel/model/parcelQueries';
import {EMPTY_ADDRESS} from '@/entities/place/model/address';
import {LeaveGuard} from '@/shared/ui/LeaveGuard';
import {StepHeader} from '@/shared/ui/StepHeader';

import {
  parcelSchema,
  peopleSchema,
  toQuoteRequest,
  type ParcelValues,
  type PeopleValues,
} from '../model/sendSchemas';
import {BookedStep} from './BookedStep';
import {ParcelStep} from './ParcelStep';
import {PeopleStep} from './PeopleStep';
import {QuoteStep} from './QuoteStep';

const STEPS = ['people', 'parcel', 'quote'] as const;

export function SendScreen(): ReactNode {
  const {t} = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const peopleForm = useForm<PeopleValues>({
    resolver: yupResolver(peopleSchema),
    defaultValues: {
      senderPhone: '',
      senderName: '',
      recipientPhone: '',
      recipientName: '',
      destination: EMPTY_ADDRESS,
    },
  });
  const parcelForm = useForm<ParcelValues>({
    resolver: yupResolver(parcelSchema),
    defaultValues: {sizeBand: 'M', weight: '', contents: '', declaredValue: ''},
  });
  const quoting = useMutation({mutationFn: createQuote});
  const booking = useParcelMutation(bookParcel);

  function requestQuote(): void {
    booking.reset();
    quoting.mutate(
      toQuoteRequest(peopleForm.getValues(), parcelForm.getValues()),
    );
  }

  function showQuote(): void {
    const request = toQuoteRequest(
      peopleForm.getValues(),
      parcelForm.getValues(),
    );
    // Unchanged details keep their quote, so a booking whose response was lost is not made twice.
    if (
      !quoting.isSuccess ||
      JSON.stringify(request) !== JSON.stringify(quoting.variables)
    ) {
      requestQuote();
    }
    setStepIndex(STEPS.indexOf('quote'));
  }

  if (booking.isSuccess) {
    return <BookedStep parcel={booking.data} />;
  }
  const step = STEPS[stepIndex];
  const header = (
    <StepHeader
      title={t('send.title')}
      stepIndex={stepIndex}
      stepCount={STEPS.length}
    />
  );
  return (
    <>
      {step === 'people' && (
        <PeopleStep
          header={header}
          form={peopleForm}
          onDone={() => setStepIndex(STEPS.indexOf('parcel'))}
        />
      )}
      {step === 'parcel' && (
        <ParcelStep header={header} form={parcelForm} onDone={showQuote} />
      )}
      {step === 'quote' && (
        <QuoteStep
          header={header}
          quoting={quoting}
          booking={booking}
          onRequestQuote={requestQuote}
        />
      )}
      <LeaveGuard
        hasUnsavedInput={peopleForm.formState.isDirty}
        onStepBack={
          stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined
        }
      />
    </>
  );
}
