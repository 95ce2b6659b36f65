import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useParcelSearchQuery} from '@/entities/parcel/model/parcelQueries';
import {ParcelRow} from '@/entities/parcel/ui/ParcelRow';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import {OfflineBanner} from '@/shared/ui/OfflineBanner';
import {ListHeader, PagedList} from '@/shared/ui/PagedList';
import {ScreenContainer} from '@/shared/ui/ScreenContainer';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import {SearchField} from '@/shared/ui/SearchField';
import {StateMessage} from '@/shared/ui/StateMessage';

export function SearchScreen(): ReactNode {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const searchQuery = useParcelSearchQuery({q: searchText});

  return (
    <ScreenContainer header={<ScreenHeader title={t('home.search.title')} />}>
      <PagedList
        query={searchQuery}
        renderRow={parcel => <ParcelRow parcel={parcel} />}
        header={
          <ListHeader>
            <OfflineBanner />
            <SearchField
              label={t('home.search.label')}
              hint={t('home.search.hint')}
              value={text}
              onChangeText={setText}
            />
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
              title={t('home.search.promptTitle')}
              message={t('home.search.promptMessage')}
            />
          )
        }
      />
    </ScreenContainer>
  );
}
