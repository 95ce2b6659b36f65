import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';

import {usePreferencesStore} from '@/entities/preferences/model/preferencesStore';
import type {Schemas} from '@/shared/api/apiTypes';
import {useDevice} from '@/shared/device/DeviceContext';
import type {StackParamList} from '@/shared/navigation/routes';
import {useToast} from '@/shared/ui/useToast';

type Navigation = NavigationContainerRef<StackParamList>;

/** Shows each push message as a toast that opens its subject. */
export function PushMessages({navigation}: {navigation: Navigation}): null {
  const {pushService} = useDevice();
  const showToast = useToast();
  const isEnabled = usePreferencesStore(state => state.areNotificationsEnabled);

  useEffect(() => pushService.register(), [pushService]);
  useEffect(() => pushService.setEnabled(isEnabled), [pushService, isEnabled]);
  useEffect(
    () =>
      pushService.onMessage(message =>
        showToast({
          title: message.title,
          body: message.body,
          icon: 'bell',
          onPress: () => openSubject(navigation, message),
        }),
      ),
    [pushService, navigation, showToast],
  );

  return null;
}

function openSubject(
  navigation: Navigation,
  {topic, parcelId}: Schemas['PushMessage'],
): void {
  if (parcelId) {
    return navigation.navigate('ParcelDetail', {parcelId});
  }
  switch (topic) {
    case 'inbound':
      return navigation.navigate('Receive');
    case 'pickup':
      return navigation.navigate('HandOff');
    case 'shelves':
      return navigation.navigate('Station', {screen: 'Shelves'}, {pop: true});
    case 'wallet':
      return navigation.navigate(
        'Station',
        {screen: 'Wallet', params: {section: 'withdrawals'}},
        {pop: true},
      );
  }
}
