import {
  createContext,
  useContext,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {View, type ViewInstance} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

/** Provided by ScrollBody. */
export const ScrollToViewContext = createContext<(view: ViewInstance) => void>(
  () => {},
);

/** While active, keeps its top at the top of the screen, so that suggestions clear the keyboard. */
export function ScrollAnchor({
  isActive,
  children,
}: PropsWithChildren<{isActive: boolean}>): ReactNode {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<ViewInstance>(null);

  function handleLayout(): void {
    if (isActive && viewRef.current) {
      scrollToView(viewRef.current);
    }
  }

  return (
    <View ref={viewRef} style={{gap: spacing.sm}} onLayout={handleLayout}>
      {children}
    </View>
  );
}
