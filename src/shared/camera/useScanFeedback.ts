import {useState} from 'react';
import {Vibration} from 'react-native';

export type ScanOutcome = 'accepted' | 'repeated' | 'refused';

// Milliseconds of pause and vibration in turn: one short pulse, two short pulses, one long pulse.
const VIBRATION_PATTERNS: Record<ScanOutcome, number[]> = {
  accepted: [0, 60],
  repeated: [0, 60, 100, 60],
  refused: [0, 500],
};

interface ScanFeedback {
  lastOutcome: ScanOutcome | undefined;
  reportOutcome(outcome: ScanOutcome): void;
}

export function useScanFeedback(): ScanFeedback {
  const [lastOutcome, setLastOutcome] = useState<ScanOutcome>();
  return {
    lastOutcome,
    reportOutcome(outcome) {
      setLastOutcome(outcome);
      Vibration.vibrate(VIBRATION_PATTERNS[outcome]);
    },
  };
}
