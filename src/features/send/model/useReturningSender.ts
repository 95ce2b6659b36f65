import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';

import {fetchSender} from '@/entities/parcel/api/parcelApi';
import {normalizePhoneNumber} from '@/shared/lib/phoneNumbers';

import type {PeopleValues} from './sendSchemas';

/** Fills in a returning sender's name, never over a typed one. Returns whether the sender is known. */
export function useReturningSender({
  control,
  getValues,
  setValue,
}: UseFormReturn<PeopleValues>): boolean {
  const phone = normalizePhoneNumber(useWatch({control, name: 'senderPhone'}));
  const {data: sender} = useQuery({
    queryKey: ['lookup', 'sender', phone],
    queryFn: phone ? () => fetchSender(phone) : skipToken,
  });
  const knownName = sender?.name ?? '';
  const filledNameRef = useRef('');

  useEffect(() => {
    if (getValues('senderName') === filledNameRef.current) {
      setValue('senderName', knownName, {shouldValidate: knownName !== ''});
      filledNameRef.current = knownName;
    }
  }, [getValues, setValue, knownName]);

  return knownName !== '';
}
