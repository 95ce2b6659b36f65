import {
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from 'react-native';

import {spacing} from '@/shared/theme/tokens';

import {ScrollToViewContext} from './ScrollAnchor';
import {useRefreshControl} from './useRefreshControl';

/** A screen's scrolling column. `onRefresh` adds pull to refresh. */
export function ScrollBody({
  onRefresh,
  children,
}: PropsWithChildren<{onRefresh?(): Promise<unknown>}>): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const refreshControl = useRefreshControl(onRefresh);

  const scrollToView = useCallback((view: ViewInstance) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({y: top - spacing.sm}),
      );
    }
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});
