import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {createShelf} from '@/entities/parcel/api/shelfApi';
import {
  ShelfChips,
  type ShelfChipsProps,
} from '@/entities/parcel/ui/ShelfChips';
import {Chip} from '@/shared/ui/Chip';
import {FieldButton} from '@/shared/ui/FieldButton';
import {Column} from '@/shared/ui/Stack';
import {TextField} from '@/shared/ui/TextField';

const MAX_SHELF_LABEL_LENGTH = 8;

export function ShelfPicker(props: ShelfChipsProps): ReactNode {
  const {t} = useTranslation();
  const [newLabel, setNewLabel] = useState<string | null>(null);
  const creation = useMutation({
    mutationFn: createShelf,
    meta: {invalidates: ['shelves']},
    onSuccess({label}) {
      setNewLabel(null);
      props.onSelect(label);
    },
  });

  function submitLabel(): void {
    if (newLabel?.trim()) {
      creation.mutate(newLabel);
    } else {
      setNewLabel(null);
    }
  }

  return (
    <Column gap="md">
      <ShelfChips {...props}>
        {newLabel === null && (
          <Chip
            icon="plus"
            label={t('parcel.shelves.new')}
            accessibilityLabel={t('parcel.shelves.newShelf')}
            onPress={() => setNewLabel('')}
          />
        )}
      </ShelfChips>
      {newLabel !== null && (
        <TextField
          label={t('parcel.shelves.newLabel')}
          hint={t('parcel.shelves.newHint')}
          value={newLabel}
          error={creation.error?.message}
          trailing={
            <FieldButton
              icon="check"
              label={t('parcel.shelves.add')}
              onPress={submitLabel}
            />
          }
          autoCapitalize="words"
          autoFocus
          maxLength={MAX_SHELF_LABEL_LENGTH}
          returnKeyType="done"
          onChangeText={setNewLabel}
          onSubmitEditing={submitLabel}
        />
      )}
    </Column>
  );
}
