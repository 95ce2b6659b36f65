import {PortalProvider} from '@gorhom/portal';
import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {create} from 'zustand';

import {useThemeColors} from '@/shared/theme/ThemeProvider';

import {Column} from './Stack';

const useOpenSheetCount = create<number>(() => 0);

/** Draws sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({children}: PropsWithChildren): ReactNode {
  const colors = useThemeColors();
  const isCovered = useOpenSheetCount() > 0;
  return (
    <PortalProvider>
      <Column
        fill
        aria-hidden={isCovered}
        collapsable={false}
        style={{backgroundColor: colors.background}}>
        {children}
      </Column>
    </PortalProvider>
  );
}

export function useCoverScreen(): void {
  useEffect(() => {
    useOpenSheetCount.setState(count => count + 1);
    return () => useOpenSheetCount.setState(count => count - 1);
  }, []);
}
