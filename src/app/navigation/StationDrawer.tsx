import {createDrawerNavigator} from '@react-navigation/drawer';
import type {ReactNode} from 'react';

import {DaySummaryScreen} from '@/features/day-summary/ui/DaySummaryScreen';
import {HomeScreen} from '@/features/home/ui/HomeScreen';
import {OnboardingScreen} from '@/features/onboarding/ui/OnboardingScreen';
import {StationSettingsScreen} from '@/features/settings/ui/StationSettingsScreen';
import {ShelvesScreen} from '@/features/shelves/ui/ShelvesScreen';
import {WalletScreen} from '@/features/wallet/ui/WalletScreen';
import type {DrawerParamList} from '@/shared/navigation/routes';

import {StationDrawerMenu} from './StationDrawerMenu';

const Drawer = createDrawerNavigator<DrawerParamList>();

const DRAWER_STYLE = {
  width: 288,
  borderTopRightRadius: 0,
  borderBottomRightRadius: 0,
};

export function StationDrawer({version}: {version: string}): ReactNode {
  return (
    <Drawer.Navigator
      drawerContent={props => (
        <StationDrawerMenu {...props} version={version} />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: DRAWER_STYLE,
      }}>
      <Drawer.Screen name="Home" component={HomeScreen} />
      <Drawer.Screen name="Shelves" component={ShelvesScreen} />
      <Drawer.Screen name="Wallet" component={WalletScreen} />
      <Drawer.Screen name="DaySummary" component={DaySummaryScreen} />
      <Drawer.Screen name="Onboarding" component={OnboardingScreen} />
      <Drawer.Screen name="Settings" component={StationSettingsScreen} />
    </Drawer.Navigator>
  );
}
