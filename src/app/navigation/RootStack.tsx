import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

import {DraftProvider} from '@/features/application/model/DraftProvider';
import {ApplicationFormScreen} from '@/features/application/ui/ApplicationFormScreen';
import {ApplicationStatusScreen} from '@/features/application/ui/ApplicationStatusScreen';
import {PartnerStandardsScreen} from '@/features/application/ui/PartnerStandardsScreen';
import {BankAccountScreen} from '@/features/bank-account/ui/BankAccountScreen';
import {CollectParcelScreen} from '@/features/collect/ui/CollectParcelScreen';
import {CollectSearchScreen} from '@/features/collect/ui/CollectSearchScreen';
import {HandOffScreen} from '@/features/hand-off/ui/HandOffScreen';
import {GuideScreen} from '@/features/onboarding/ui/GuideScreen';
import {ParcelDetailScreen} from '@/features/parcel-detail/ui/ParcelDetailScreen';
import {ReceiveScreen} from '@/features/receive/ui/ReceiveScreen';
import {SearchScreen} from '@/features/search/ui/SearchScreen';
import {SendScreen} from '@/features/send/ui/SendScreen';
import {OpeningHoursScreen} from '@/features/settings/ui/OpeningHoursScreen';
import {StationProfileScreen} from '@/features/settings/ui/StationProfileScreen';
import {SignInCodeScreen} from '@/features/sign-in/ui/SignInCodeScreen';
import {SignInScreen} from '@/features/sign-in/ui/SignInScreen';
import {AddStaffScreen} from '@/features/staff/ui/AddStaffScreen';
import {StaffScreen} from '@/features/staff/ui/StaffScreen';
import {WithdrawScreen} from '@/features/withdraw/ui/WithdrawScreen';
import type {Schemas} from '@/shared/api/apiTypes';
import type {StackParamList} from '@/shared/navigation/routes';

import {StationDrawer} from './StationDrawer';

const Stack = createNativeStackNavigator<StackParamList>();

interface RootStackProps {
  /** Undefined while signed out. */
  profile: Schemas['Profile'] | undefined;
  version: string;
}

const SCREEN_OPTIONS = {headerShown: false};

export function RootStack({profile, version}: RootStackProps): ReactNode {
  if (!profile) {
    return <SignInStack />;
  }
  return profile.station ? (
    <OperatorStack version={version} />
  ) : (
    <ApplicantStack />
  );
}

function SignInStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}

function ApplicantStack(): ReactNode {
  return (
    <DraftProvider>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen
          name="ApplicationStatus"
          component={ApplicationStatusScreen}
        />
        <Stack.Screen
          name="PartnerStandards"
          component={PartnerStandardsScreen}
        />
        <Stack.Screen
          name="ApplicationForm"
          component={ApplicationFormScreen}
        />
      </Stack.Navigator>
    </DraftProvider>
  );
}

function OperatorStack({version}: {version: string}): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Station">
        {() => <StationDrawer version={version} />}
      </Stack.Screen>
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Send" component={SendScreen} />
      <Stack.Screen name="Receive" component={ReceiveScreen} />
      <Stack.Screen name="CollectSearch" component={CollectSearchScreen} />
      <Stack.Screen name="CollectParcel" component={CollectParcelScreen} />
      <Stack.Screen name="HandOff" component={HandOffScreen} />
      <Stack.Screen name="ParcelDetail" component={ParcelDetailScreen} />
      <Stack.Screen name="Withdraw" component={WithdrawScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} />
      <Stack.Screen name="StationProfile" component={StationProfileScreen} />
      <Stack.Screen name="BankAccount" component={BankAccountScreen} />
      <Stack.Screen name="OpeningHours" component={OpeningHoursScreen} />
      <Stack.Screen name="Staff" component={StaffScreen} />
      <Stack.Screen name="AddStaff" component={AddStaffScreen} />
    </Stack.Navigator>
  );
}
