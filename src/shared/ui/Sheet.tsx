import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBackButton} from '@/shared/device/useBackButton';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, spacing} from '@/shared/theme/tokens';

import {Column} from './Stack';

/**
 * A bottom sheet that is open for as long as it is mounted. Its children render in a portal above
 * the navigator, so they cannot use a screen's hooks.
 */
export function Sheet({
  onClose,
  children,
}: PropsWithChildren<{onClose(): void}>): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // The library also reports the closing animation that follows unmounting.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView>
        <Column
          gap="md"
          style={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const {t} = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.dismiss')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    background: {borderRadius: radii.sheet, backgroundColor: colors.card},
    handle: {width: 40, backgroundColor: colors.divider},
    content: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
  });
