import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Schemas} from '@/shared/api/apiTypes';

export type DrawerParamList = {
  Home: undefined;
  Shelves: undefined;
  Wallet: {section: 'earnings' | 'withdrawals'} | undefined;
  DaySummary: undefined;
  Onboarding: undefined;
  Settings: undefined;
};

export type StackParamList = {
  // Signed out
  SignIn: undefined;
  SignInCode: {identifier: string; cooldownSeconds: number};

  // Applicant
  ApplicationStatus: undefined;
  PartnerStandards: undefined;
  ApplicationForm: undefined;

  // Station operator
  Station: NavigatorScreenParams<DrawerParamList> | undefined;
  Search: undefined;
  Send: undefined;
  Receive: undefined;
  CollectSearch: undefined;
  CollectParcel: {parcelId: string};
  HandOff: undefined;
  ParcelDetail: {parcelId: string};
  Withdraw: undefined;
  Guide: {topic: keyof Schemas['Onboarding']};
  StationProfile: undefined;
  BankAccount: undefined;
  OpeningHours: undefined;
  Staff: undefined;
  AddStaff: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;
