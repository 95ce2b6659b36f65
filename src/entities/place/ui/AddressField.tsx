import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {ScrollAnchor} from '@/shared/ui/ScrollAnchor';
import {TextField, type TextFieldProps} from '@/shared/ui/TextField';

import {editAddressText, type Address} from '../model/address';
import {useAddressSuggestions} from '../model/useAddressSuggestions';
import {StateField} from './StateField';

interface AddressFieldProps extends Pick<
  TextFieldProps,
  'label' | 'error' | 'trailing' | 'ref'
> {
  address: Address;
  includesStations?: boolean;
  onChange(address: Address): void;
}

export function AddressField({
  address,
  includesStations = false,
  onChange,
  ...fieldProps
}: AddressFieldProps): ReactNode {
  const {t} = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const isSuggesting = !address.source && address.text.trim() !== '';
  const suggestions = useAddressSuggestions(
    isSuggesting ? address.text : '',
    includesStations,
  );

  return (
    <>
      <ScrollAnchor isActive={isSuggesting && isTyping}>
        <TextField
          {...fieldProps}
          value={address.text}
          placeholder={t('place.addressHint')}
          hint={address.stationId && t('place.partnerStation')}
          autoCapitalize="words"
          returnKeyType="done"
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
          onChangeText={text => onChange(editAddressText(address, text))}
        />
        {isSuggesting && (
          <ListCard>
            {suggestions.map(suggestion => (
              <ListRow
                key={suggestion.address.stationId ?? suggestion.address.text}
                title={suggestion.title}
                subtitle={suggestion.subtitle}
                leading={
                  suggestion.address.stationId ? (
                    <Icon name="storefront-outline" color="primary" />
                  ) : (
                    <Icon name="map-marker-outline" />
                  )
                }
                trailing={null}
                onPress={() => onChange(suggestion.address)}
              />
            ))}
            <ListRow
              title={t('place.keepTyped')}
              subtitle={t('place.keepTypedHint')}
              leading={<Icon name="pencil-outline" />}
              onPress={() => onChange({...address, source: 'stateList'})}
            />
          </ListCard>
        )}
      </ScrollAnchor>
      {(address.source === 'stateList' || address.source === 'device') && (
        <StateField
          value={address.stateCode}
          onChange={stateCode =>
            onChange({text: address.text, stateCode, source: 'stateList'})
          }
        />
      )}
    </>
  );
}
