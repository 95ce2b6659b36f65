import {useStation, useUser} from '@/entities/session/model/profile';
import {useNetworkStatus} from '@/shared/api/networkStatus';

/** Whether the server would take a write now. WriteBlockedBanner tells the user why not. */
export function useCanWrite({
  isOwnerOnly = false,
}: {isOwnerOnly?: boolean} = {}): boolean {
  const {isOffline} = useNetworkStatus();
  const station = useStation();
  const user = useUser();
  return (
    station.active && !isOffline && (!isOwnerOnly || user.role === 'owner')
  );
}
