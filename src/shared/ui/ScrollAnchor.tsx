import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Keyboard, View, type ViewInstance} from 'react-native';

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

  const alignWithTop = useCallback(() => {
    if (isActive && viewRef.current) {
      scrollToView(viewRef.current);
    }
  }, [isActive, scrollToView]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', alignWithTop);
    return () => subscription.remove();
  }, [alignWithTop]);

  return (
    <View ref={viewRef} style={{gap: spacing.sm}} onLayout={alignWithTop}>
      {children}
    </View>
  );
}
