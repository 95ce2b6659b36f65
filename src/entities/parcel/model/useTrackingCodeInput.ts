import {useState} from 'react';

import {i18n} from '@/shared/i18n/i18n';

import {normalizeTrackingCode} from './trackingCode';

export interface TrackingCodeInput {
  text: string;
  error: string | undefined;
  changeText(text: string): void;
  submitText(): void;
}

/** A typed tracking code. The text clears on submit, ready for a USB scanner's next code. */
export function useTrackingCodeInput(
  onSubmit: (trackingCode: string) => void,
): TrackingCodeInput {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  function submitText(): void {
    const trackingCode = normalizeTrackingCode(text);
    if (trackingCode) {
      changeText('');
      onSubmit(trackingCode);
    } else if (text.trim()) {
      setError(i18n.t('parcel.trackingCode.invalid'));
    }
  }

  return {text, error, changeText, submitText};
}
