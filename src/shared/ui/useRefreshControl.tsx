import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {checkHealth} from '@/shared/api/checkHealth';
import {useNetworkStatus} from '@/shared/api/networkStatus';
import {useThemeColors} from '@/shared/theme/ThemeProvider';

/** Spins only for the user's own pull, never for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const {isOffline} = useNetworkStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    // Offline, a refetch would wait until the connection is back.
    await (isOffline ? checkHealth() : onRefresh?.());
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshData}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
