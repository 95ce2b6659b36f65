import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {application} from './en/application';
import {collect} from './en/collect';
import {common} from './en/common';
import {daySummary} from './en/daySummary';
import {handOff} from './en/handOff';
import {home} from './en/home';
import {onboarding} from './en/onboarding';
import {parcel} from './en/parcel';
import {place} from './en/place';
import {receive} from './en/receive';
import {send} from './en/send';
import {settings} from './en/settings';
import {signIn} from './en/signIn';
import {station} from './en/station';
import {wallet} from './en/wallet';

const translation = {
  application,
  collect,
  common,
  daySummary,
  handOff,
  home,
  onboarding,
  parcel,
  place,
  receive,
  send,
  settings,
  signIn,
  station,
  wallet,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof translation};
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation}},
  initAsync: false,
  // React Native renders text as text, so HTML escaping would show as entities.
  interpolation: {escapeValue: false},
});
