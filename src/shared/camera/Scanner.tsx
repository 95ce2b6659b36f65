import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Svg, {Path} from 'react-native-svg';

import {useDevice} from '@/shared/device/DeviceContext';
import {darkColors, fixedColors} from '@/shared/theme/colors';
import {radii, spacing} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';

import {createScanFilter} from './createScanFilter';
import type {ScanOutcome} from './useScanFeedback';
import type {Camera} from './useCamera';

const WINDOW_HEIGHT_FRACTION = 0.3;
const FRAME_COLORS: Record<ScanOutcome, string> = {
  accepted: darkColors.primary,
  repeated: darkColors.accent,
  refused: darkColors.error,
};
const FRAME_CORNERS =
  'M2 26V16A14 14 0 0 1 16 2h10M74 2h10a14 14 0 0 1 14 14v10M98 74v10a14 14 0 0 1-14 14H74M26 98H16A14 14 0 0 1 2 84V74';

interface ScannerProps {
  camera: Camera;
  hint: string;
  /** The last scan's outcome, which colours the frame. */
  outcome?: ScanOutcome;
  /** Called once each time a code comes into view. */
  onScan(text: string): void;
}

/** The viewfinder. It gives way to the keyboard, and renders nothing without a camera. */
export function Scanner({
  camera,
  hint,
  outcome,
  onScan,
}: ScannerProps): ReactNode {
  const {t} = useTranslation();
  const {ScannerView} = useDevice();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [isNewInView] = useState(createScanFilter);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleFrame(text: string): void {
    if (isNewInView(text)) {
      onScan(text);
    }
  }

  if (!camera.isAvailable || isKeyboardVisible) {
    return null;
  }
  return (
    <View style={[styles.viewfinder, {height}]}>
      {camera.status === 'ready' && (
        <ScannerView
          isActive={camera.isActive}
          isTorchOn={isTorchOn}
          onScan={handleFrame}
          onError={camera.reportFailure}
        />
      )}
      <View style={styles.frame}>
        <Svg
          aria-hidden
          width={height * 0.58}
          height={height * 0.58}
          viewBox="0 0 100 100">
          <Path
            d={FRAME_CORNERS}
            fill="none"
            stroke={outcome ? FRAME_COLORS[outcome] : fixedColors.white}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <Text variant="captionMedium" color="onHeader">
          {hint}
        </Text>
      </View>
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t(
            isTorchOn ? 'common.camera.torchOff' : 'common.camera.torchOn',
          )}
          color={isTorchOn ? 'accent' : 'onHeader'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const overlay = {
  position: 'absolute',
  borderRadius: radii.pill,
  backgroundColor: fixedColors.cameraScrim,
} as const;

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: fixedColors.black,
  },
  frame: {marginBottom: spacing.xl},
  hint: {
    ...overlay,
    bottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  torch: {...overlay, top: spacing.sm, right: spacing.sm},
});
