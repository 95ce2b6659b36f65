export const onboarding = {
  title: 'Onboarding and kit',
  progress: 'Onboarding: {{done}} of {{total}} done',
  intro:
    'Our team ticks each item off with you. You can use the counter meanwhile.',
  guides: 'Guides',
  gotIt: 'Got it',
  topic: {
    app: 'Using the app',
    handling: 'Handling parcels',
    handoff: 'Customer hand-off',
  },
  kit: {
    title: 'Station kit',
    contents: 'Signage, stickers and labels',
    status: {pending: 'Pending', shipped: 'Shipped', delivered: 'Delivered'},
    summary: {
      pending: 'We are preparing your kit',
      shipped: 'Your kit has shipped',
      delivered: 'Your kit was delivered',
    },
  },
  summary: {
    app: 'Four buttons on Home run the whole counter.',
    handling: 'Keep every parcel safe and easy to find.',
    handoff: 'Give the right parcel to the right person.',
  },
  step: {
    send: {
      title: 'Send',
      text: 'Enter the people and the parcel, take the quoted price, and stick the label on.',
    },
    receive: {
      title: 'Receive',
      text: 'Pick a shelf, then scan one parcel after another. Each customer gets a code by SMS.',
    },
    collect: {
      title: 'Collect',
      text: 'Find the parcel and type the customer’s code. Your fee is paid at once.',
    },
    handOff: {
      title: 'Hand off',
      text: 'Scan the parcels, then the rider’s code. Your commission becomes available.',
    },
    inspect: {
      title: 'Look before you book',
      text: 'Ask what is inside. Refuse anything leaking, flammable, alive or illegal.',
    },
    label: {
      title: 'Label the top',
      text: 'Keep the QR code flat and free of tape, so that it scans the first time.',
    },
    store: {
      title: 'Lock parcels away',
      text: 'Keep them dry, off the floor and out of customers’ reach, on the shelf the app shows.',
    },
    returns: {
      title: 'Watch the 14 days',
      text: 'An uncollected parcel is then returned, and leaves with the next rider.',
    },
    find: {
      title: 'Find the parcel',
      text: 'Ask for the last 4 digits of the phone number that got our SMS.',
    },
    identify: {
      title: 'Check their ID',
      text: 'Compare it with the name on the parcel.',
    },
    code: {
      title: 'Type their code',
      text: 'If they lost it, send a new one. Five wrong codes lock the parcel for 30 minutes.',
    },
    release: {
      title: 'Hand it over last',
      text: 'Wait for “Parcel collected” before the parcel leaves your hands.',
    },
  },
} as const;
