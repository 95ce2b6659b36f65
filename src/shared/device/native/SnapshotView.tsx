import {useImperativeHandle, useRef, type ReactNode} from 'react';
import {View, type ViewInstance} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import type {SnapshotViewProps} from '@/shared/device/DeviceServices';

export function SnapshotView({ref, children}: SnapshotViewProps): ReactNode {
  const viewRef = useRef<ViewInstance>(null);

  useImperativeHandle(ref, () => ({
    capturePng: () => captureRef(viewRef, {format: 'png', result: 'data-uri'}),
  }));

  // A collapsed View has no native view to capture.
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
