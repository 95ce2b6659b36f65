import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Storefront} from '@/shared/assets/Storefront';
import {Badge} from '@/shared/ui/Badge';
import {ListCard} from '@/shared/ui/Card';
import {SectionHeading} from '@/shared/ui/Headings';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {StateMessage} from '@/shared/ui/StateMessage';

import {EVIDENCE_KINDS} from '../model/evidence';
import {EVIDENCE_TILES} from './evidenceTiles';

export function UnsubmittedStatus({
  status,
}: {
  status: 'none' | 'draft';
}): ReactNode {
  const {t} = useTranslation(undefined, {keyPrefix: 'application'});
  return (
    <>
      <StateMessage
        illustration={<Storefront width={216} />}
        title={t(`${status}.title`)}
        message={t(`${status}.message`)}>
        {status === 'draft' && (
          <Badge label={t('status.draft')} tone="neutral" />
        )}
      </StateMessage>
      <SectionHeading title={t('haveReady')} />
      <ListCard>
        {EVIDENCE_KINDS.map(kind => (
          <ListRow
            key={kind}
            title={t(`evidence.${kind}.title`)}
            subtitle={t(`evidence.${kind}.hint`)}
            leading={<IconTile {...EVIDENCE_TILES[kind]} />}
          />
        ))}
      </ListCard>
    </>
  );
}
