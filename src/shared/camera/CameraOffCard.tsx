import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDevice} from '@/shared/device/DeviceContext';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

import type {Camera} from './useCamera';

/** Says why there is no viewfinder, and what to do instead. Renders nothing while there is one. */
export function CameraOffCard({
  camera,
  alternative,
}: {
  camera: Camera;
  alternative: string;
}): ReactNode {
  const {t} = useTranslation();
  const {cameraPermission} = useDevice();
  if (camera.isAvailable) {
    return null;
  }
  const isDenied = camera.status === 'denied';
  return (
    <Card>
      <Row>
        <IconTile icon="camera-off-outline" tone="warning" />
        <Column fill>
          <Text variant="rowTitle">
            {t(isDenied ? 'common.camera.denied' : 'common.camera.failed')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {alternative}
          </Text>
        </Column>
      </Row>
      {isDenied && (
        <Button
          label={t('common.camera.openSettings')}
          tone="primary"
          onPress={() => cameraPermission.openSettings()}
        />
      )}
    </Card>
  );
}
