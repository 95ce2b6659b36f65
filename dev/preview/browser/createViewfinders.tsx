import {useImperativeHandle, useRef, type CSSProperties} from 'react';
import QRCode from 'react-native-qrcode-svg';

import {Storefront} from '@/shared/assets/Storefront';
import type {DeviceServices} from '@/shared/device/DeviceServices';

import {captureElement} from './browserOutputs';

type Viewfinders = Pick<DeviceServices, 'ScannerView' | 'PhotoCameraView'>;

const SCENE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
};
const CARTON_STYLE: CSSProperties = {
  marginBottom: 24,
  padding: '20px 52px',
  borderRadius: 8,
  background: '#A67E48',
  rotate: '-5deg',
};

/** Drawings in place of the camera's picture. The panel supplies the scanned codes. */
export function createViewfinders({
  ScannerView: FakeScannerView,
}: Viewfinders): Viewfinders {
  return {
    ScannerView: props => (
      <div
        data-testid="viewfinder"
        style={{
          ...SCENE_STYLE,
          background: `radial-gradient(${props.isTorchOn ? '#7F8F89' : '#3A4944'}, #0A100E)`,
        }}>
        <div style={CARTON_STYLE}>
          <QRCode value="PP00000000" size={88} quietZone={8} />
        </div>
        <FakeScannerView {...props} />
      </div>
    ),
    PhotoCameraView({ref}) {
      const sceneRef = useRef<HTMLDivElement>(null);
      useImperativeHandle(ref, () => ({
        takePhoto: () => captureElement(sceneRef.current),
      }));
      return (
        <div
          ref={sceneRef}
          style={{
            ...SCENE_STYLE,
            background: 'linear-gradient(#BFE0F2 62%, #9AABA4 62%)',
          }}>
          <Storefront width={300} />
        </div>
      );
    },
  };
}
