import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useBackButton} from '@/shared/device/useBackButton';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {radii, spacing} from '@/shared/theme/tokens';

import {useCoverScreen} from './SheetHost';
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
  useBackButton(onClose);
  useCoverScreen();
  useEffect(() => Keyboard.dismiss(), []);

  // BottomSheetModal would stay on screen if it were unmounted while still opening.
  return (
    <Portal>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        topInset={insets.top}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={onClose}>
        <BottomSheetScrollView>
          <Column
            gap="md"
            style={[
              styles.content,
              {paddingBottom: insets.bottom + spacing.lg},
            ]}>
            {children}
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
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
