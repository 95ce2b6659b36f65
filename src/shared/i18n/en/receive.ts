export const receive = {
  title: 'Receive',
  expected: '{{count}} expected',
  scanHint: 'Point at the label’s QR code',
  nextHint: 'Ready for the next parcel',
  shelfHint: 'Parcels you scan go on this shelf.',
  moveHint: 'Shelf for this parcel and the next ones',
  submit: 'Receive parcel',
  received: 'Received',
  repeated: 'Already on shelf {{shelf}}',
  codeSent: 'Code sent to {{phone}}',
  earlier: 'Earlier in this drop',
  done: 'Done · {{count}} received',
  notReceived: '{{trackingCode}} was not received',
  notFound: {
    title: 'Parcel not found',
    message:
      'Check the code on the label. If it is right, report the parcel and we will trace it.',
    scanAgain: 'Scan again',
    report: 'Report unknown parcel',
    reported: 'Reported. We will trace it.',
  },
} as const;
