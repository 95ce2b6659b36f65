import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  describeOpenDays,
  getOpenDays,
} from '@/entities/station/model/openingHours';
import {TextButton} from '@/shared/ui/Button';
import {ListCard} from '@/shared/ui/Card';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

import type {Draft} from '../model/draft';
import {EVIDENCE_KINDS, formatFileSize} from '../model/evidence';

interface DraftSummaryProps {
  draft: Draft;
  isLocked: boolean;
  onEdit(stepIndex: number): void;
}

export function DraftSummary({
  draft: {shop, openingHours, evidence},
  isLocked,
  onEdit,
}: DraftSummaryProps): ReactNode {
  const {t} = useTranslation();
  const byteCount = EVIDENCE_KINDS.reduce(
    (sum, kind) => sum + (evidence[kind]?.file?.byteCount ?? 0),
    0,
  );
  const rowsByStep = [
    {
      title: shop.shopName,
      subtitle: shop.address.text,
      leading: <IconTile icon="storefront-outline" tone="primary" />,
    },
    {
      title: t('application.review.openDays', {
        count: getOpenDays(openingHours).length,
      }),
      subtitle: describeOpenDays(openingHours),
      leading: <IconTile icon="clock-outline" tone="info" />,
    },
    {
      title: t('application.review.files'),
      subtitle:
        byteCount > 0
          ? formatFileSize(byteCount)
          : t('application.evidence.uploaded'),
      leading: <IconTile icon="image-multiple-outline" tone="tertiary" />,
    },
  ];

  return (
    <ListCard>
      {rowsByStep.map((row, stepIndex) => (
        <ListRow
          key={stepIndex}
          {...row}
          trailing={
            <TextButton
              label={t('common.edit')}
              accessibilityLabel={t('application.review.editSection', {
                section: row.title,
              })}
              isDisabled={isLocked}
              onPress={() => onEdit(stepIndex)}
            />
          }
        />
      ))}
    </ListCard>
  );
}
