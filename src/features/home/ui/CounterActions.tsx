import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DIRECTION_TILES} from '@/entities/parcel/ui/directionTiles';
import {usePickupQuery} from '@/entities/pickup/model/pickupQueries';
import type {ThemeColors} from '@/shared/theme/colors';
import {useThemedStyles} from '@/shared/theme/ThemeProvider';
import {shadows, spacing} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';

import {ActionTile} from './ActionTile';

export function CounterActions(): ReactNode {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const {data: pickup} = usePickupQuery();

  return (
    <View>
      <View style={styles.headerOverlap} />
      <Card style={styles.card}>
        <ActionTile
          {...DIRECTION_TILES.send}
          label={t('send.title')}
          onPress={() => navigation.navigate('Send')}
        />
        <ActionTile
          {...DIRECTION_TILES.receive}
          label={t('receive.title')}
          onPress={() => navigation.navigate('Receive')}
        />
        <ActionTile
          icon="account-check-outline"
          tone="warning"
          label={t('collect.title')}
          onPress={() => navigation.navigate('CollectSearch')}
        />
        <ActionTile
          icon="moped"
          tone="tertiary"
          label={t('handOff.title')}
          parcelCount={pickup?.parcels.length}
          onPress={() => navigation.navigate('HandOff')}
        />
      </Card>
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    headerOverlap: {
      position: 'absolute',
      top: -1,
      width: '100%',
      height: 48,
      backgroundColor: colors.header,
    },
    card: {
      flexDirection: 'row',
      gap: 0,
      marginHorizontal: spacing.lg,
      paddingHorizontal: 6,
      paddingTop: 14,
      paddingBottom: spacing.md,
      boxShadow: shadows.raised,
    },
  });
