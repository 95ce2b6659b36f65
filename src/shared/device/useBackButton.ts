import {useEffect, useEffectEvent} from 'react';

import {useDevice} from './DeviceContext';

/** While the component is mounted, Android's back button calls `onBack` and does nothing else. */
export function useBackButton(onBack: () => void): void {
  const {backButton} = useDevice();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => backButton.intercept(() => handleBack()), [backButton]);
}
