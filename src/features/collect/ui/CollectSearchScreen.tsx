import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useParcelSearchQuery} from '@/entities/parcel/model/parcelQueries';
import {WriteBlockedBanner} from '@/entities/station/ui/WriteBlockedBanner';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import {FieldButton} from '@/shared/ui/FieldButton';
import {SectionHeading} from '@/shared/ui/Headings';
import {ListHeader, PagedList} from '@/shared/ui/PagedList';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {SearchField} from '@/shared/ui/SearchField';
import {StateMessage} from '@/shared/ui/StateMessage';

import {LabelScanner} from './LabelScanner';
import {WaitingParcelRow} from './WaitingParcelRow';

export function CollectSearchScreen(): ReactNode {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const searchText = useDebouncedValue(text.trim());
  const searchQuery = useParcelSearchQuery({
    status: 'at_station',
    q: searchText,
  });
  const matchCount = searchQuery.data?.length ?? 0;

  function toggleScanner(): void {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setIsScanning(false);
  }

  return (
    <ScreenContainer header={<ScreenHeader title={t('collect.title')} />}>
      {isScanning && <LabelScanner onScan={changeText} />}
      <PagedList
        query={searchQuery}
        renderRow={parcel => <WaitingParcelRow parcel={parcel} />}
        header={
          <ListHeader>
            <WriteBlockedBanner />
            <SearchField
              label={t('collect.searchLabel')}
              hint={t('collect.searchHint')}
              value={text}
              trailing={
                <FieldButton
                  icon="qrcode-scan"
                  label={t('collect.scan')}
                  onPress={toggleScanner}
                />
              }
              onChangeText={changeText}
            />
            {matchCount > 0 && (
              <SectionHeading
                title={t('collect.waiting', {
                  total: `${matchCount}${searchQuery.hasNextPage ? '+' : ''}`,
                })}
              />
            )}
          </ListHeader>
        }
        emptyState={
          searchText ? (
            <StateMessage
              title={t('parcel.noMatchTitle')}
              message={t('parcel.noMatchMessage')}
            />
          ) : (
            <StateMessage
              title={t('collect.emptyTitle')}
              message={t('collect.emptyMessage')}
            />
          )
        }
      />
    </ScreenContainer>
  );
}
