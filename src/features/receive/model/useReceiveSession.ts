import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {receiveParcel} from '@/entities/parcel/api/parcelApi';
import {moveParcel} from '@/entities/parcel/api/shelfApi';
import {useParcelMutation} from '@/entities/parcel/model/parcelQueries';
import type {Schemas} from '@/shared/api/apiTypes';
import {
  useScanFeedback,
  type ScanOutcome,
} from '@/shared/camera/useScanFeedback';

export interface RefusedScan {
  scannedText: string;
  error: Error;
}

interface ReceiveSession {
  shelf: string;
  /** The parcels scanned since the screen opened, newest first. */
  results: Schemas['ReceiveResult'][];
  /** Each stays until it is dismissed or scanned successfully, so a later scan cannot hide it. */
  refusals: RefusedScan[];
  lastOutcome: ScanOutcome | undefined;
  isChecking: boolean;
  moveError: Error | null;
  submitScan(text: string): void;
  dismissRefusal(scannedText: string): void;
  /** Sets the shelf for the next parcels, and moves the newest one there. */
  selectShelf(label: string): void;
}

export function useReceiveSession(initialShelf: string): ReceiveSession {
  const [shelf, setShelf] = useState(initialShelf);
  const [results, setResults] = useState<Schemas['ReceiveResult'][]>([]);
  const [refusals, setRefusals] = useState<RefusedScan[]>([]);
  const {lastOutcome, reportOutcome} = useScanFeedback();
  const move = useParcelMutation(moveParcel);

  // Scans run concurrently, and these callbacks run once for each.
  const scan = useMutation({
    mutationFn: receiveParcel,
    meta: {invalidates: ['parcels', 'wallet', 'inbound']},
    onSuccess(result, {trackingCode}) {
      setResults(previous => [
        result,
        ...previous.filter(({parcel}) => parcel.id !== result.parcel.id),
      ]);
      dismissRefusal(trackingCode);
      reportOutcome(result.isRepeat ? 'repeated' : 'accepted');
    },
    onError(error, {trackingCode}) {
      dismissRefusal(trackingCode);
      setRefusals(previous => [
        {scannedText: trackingCode, error},
        ...previous,
      ]);
      reportOutcome('refused');
    },
  });

  function dismissRefusal(scannedText: string): void {
    setRefusals(previous =>
      previous.filter(refusal => refusal.scannedText !== scannedText),
    );
  }

  function storeMovedParcel(parcel: Schemas['Parcel']): void {
    setResults(previous =>
      previous.map(result =>
        result.parcel.id === parcel.id ? {...result, parcel} : result,
      ),
    );
  }

  function selectShelf(label: string): void {
    setShelf(label);
    if (results[0]) {
      move.mutate(
        {id: results[0].parcel.id, label},
        {onSuccess: storeMovedParcel},
      );
    }
  }

  return {
    shelf,
    results,
    refusals,
    lastOutcome,
    isChecking: scan.isPending,
    moveError: move.error,
    submitScan: text => scan.mutate({trackingCode: text, shelf}),
    dismissRefusal,
    selectShelf,
  };
}
