import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet} from 'react-native';

import {formatDuration} from '@/shared/lib/dates';
import {joinDetails} from '@/shared/lib/text';
import {useThemeColors} from '@/shared/theme/ThemeProvider';
import {radii} from '@/shared/theme/tokens';
import {ErrorBanner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {IconTile} from '@/shared/ui/IconTile';
import {Column, Row} from '@/shared/ui/Stack';
import {Text} from '@/shared/ui/Text';

import {
  findEvidenceError,
  formatFileSize,
  type Evidence,
  type EvidenceKind,
} from '../model/evidence';
import type {EvidencePicker} from '../model/useEvidencePicker';
import {EVIDENCE_TILES} from './evidenceTiles';

const THUMBNAIL_SIZE = 64;

interface EvidenceCardProps {
  kind: EvidenceKind;
  evidence: Evidence | undefined;
  picker: EvidencePicker;
  onOpenCamera(): void;
}

export function EvidenceCard({
  kind,
  evidence,
  picker,
  onOpenCamera,
}: EvidenceCardProps): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'application.evidence'});
  const colors = useThemeColors();
  const isVideo = kind === 'video';
  const title = t(`${kind}.title`);
  const cameraLabel = t(isVideo ? 'record' : 'camera');
  const evidenceError = evidence && findEvidenceError(kind, evidence);
  const details =
    evidence &&
    joinDetails(
      evidence.durationSeconds !== undefined &&
        formatDuration(evidence.durationSeconds),
      !evidenceError && t(evidence.uploadPath ? 'uploaded' : 'added'),
      evidence.file && formatFileSize(evidence.file.byteCount),
    );

  return (
    <Card>
      <Row>
        {evidence?.file && !isVideo ? (
          <Image
            source={{uri: evidence.file.uri}}
            alt={title}
            style={styles.thumbnail}
          />
        ) : (
          <IconTile {...EVIDENCE_TILES[kind]} size={THUMBNAIL_SIZE} />
        )}
        <Column fill>
          <Text variant="rowTitle">{title}</Text>
          <Text
            variant="caption"
            color={evidence && !evidenceError ? 'primary' : 'textSecondary'}>
            {details ?? t(`${kind}.hint`)}
          </Text>
        </Column>
        {picker.isBusy ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          evidence && (
            <IconButton
              icon="trash-can-outline"
              label={t('remove', {title})}
              onPress={picker.removeEvidence}
            />
          )
        )}
      </Row>
      <ErrorBanner message={picker.errorMessage ?? evidenceError} />
      {(!evidence || evidenceError) && (
        <Row gap="sm">
          <Button
            fill
            tone="primary"
            icon={isVideo ? 'video-outline' : 'camera-outline'}
            label={cameraLabel}
            accessibilityLabel={t('source', {title, source: cameraLabel})}
            isDisabled={picker.isBusy}
            onPress={onOpenCamera}
          />
          <Button
            fill
            tone="primary"
            icon="image-outline"
            label={t('gallery')}
            accessibilityLabel={t('source', {title, source: t('gallery')})}
            isDisabled={picker.isBusy}
            onPress={picker.pickFromGallery}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.action,
  },
});
