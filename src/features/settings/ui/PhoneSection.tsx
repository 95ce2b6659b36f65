import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  updatePreferences,
  usePreferencesStore,
} from '@/entities/preferences/model/preferencesStore';
import {useDevice} from '@/shared/device/DeviceContext';
import type {AppearancePreference} from '@/shared/theme/ThemeProvider';
import {ListCard} from '@/shared/ui/Card';
import {ChoiceRow} from '@/shared/ui/ChoiceRow';
import {PageHeading, SectionHeading} from '@/shared/ui/Headings';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {Sheet} from '@/shared/ui/Sheet';
import {Toggle} from '@/shared/ui/Toggle';

const APPEARANCES: AppearancePreference[] = ['system', 'light', 'dark'];

export function PhoneSection(): ReactNode {
  const {t} = useTranslation();
  const {keyValueStorage} = useDevice();
  const preferences = usePreferencesStore();
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);

  function selectAppearance(appearance: AppearancePreference): void {
    updatePreferences(keyValueStorage, {appearance});
    setIsChoosingAppearance(false);
  }

  return (
    <>
      <SectionHeading title={t('settings.phoneSection')} />
      <ListCard>
        <ListRow
          title={t('settings.notifications')}
          subtitle={t('settings.notificationsHint')}
          leading={<IconTile icon="bell-outline" />}
          trailing={
            <Toggle
              label={t('settings.notifications')}
              isOn={preferences.areNotificationsEnabled}
              onChange={areNotificationsEnabled =>
                updatePreferences(keyValueStorage, {areNotificationsEnabled})
              }
            />
          }
        />
        <ListRow
          title={t('settings.appearance.title')}
          subtitle={t(`settings.appearance.${preferences.appearance}`)}
          leading={<IconTile icon="theme-light-dark" />}
          onPress={() => setIsChoosingAppearance(true)}
        />
      </ListCard>
      {isChoosingAppearance && (
        <Sheet onClose={() => setIsChoosingAppearance(false)}>
          <PageHeading variant="title" title={t('settings.appearance.title')} />
          <ListCard>
            {APPEARANCES.map(appearance => (
              <ChoiceRow
                key={appearance}
                role="radio"
                title={t(`settings.appearance.${appearance}`)}
                isChecked={appearance === preferences.appearance}
                onChange={() => selectAppearance(appearance)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
