import {
  daysBetween,
  type SavedRoute,
  type WallClock,
  weekdayOf,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SOFT_SHADOW, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';

/** Along a tile's bottom: what a tap leads to. */
export interface Band {
  icon: IconName;
  text: string;
  fill: 'sage' | 'sky' | 'field';
}

interface Props {
  route: SavedRoute;
  departure?: WallClock;
  band: Band;
  onPress: () => void;
}

const TILE = 120;

/** A tile's width, which grows with the phone's text size. */
export function useTileSide(): number {
  return TILE * Math.max(1, useWindowDimensions().fontScale);
}

export function RouteTile({
  route,
  departure,
  band,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow().localDate;
  const side = useTileSide();

  function dayOf({ localDate }: WallClock): string {
    const ahead = daysBetween(today, localDate);
    return ahead > 1 && ahead < 7
      ? format.weekday(weekdayOf(localDate), 'long')
      : format.day(localDate);
  }

  return (
    <Tappable
      testID="route-tile"
      onPress={onPress}
      style={[styles.tile, { width: side, minHeight: TILE }]}
    >
      <Column gap="xs" style={styles.body}>
        <AppText variant="meta" bold colour="heading">
          {route.label}
        </AppText>
        <Row gap="none">
          <Column grow gap="none">
            {departure && (
              <AppText variant="caption">{dayOf(departure)}</AppText>
            )}
            <AppText bold colour={departure ? 'primary' : 'textSecondary'}>
              {departure
                ? format.time(departure.localTime)
                : t('places.route.anyTime')}
            </AppText>
          </Column>
          {route.alert && (
            <View accessible role="img" aria-label={t('places.route.alertOn')}>
              <Icon name="notifications" size={16} colour="textMuted" />
            </View>
          )}
        </Row>
      </Column>
      <Row gap="xs" style={[styles.band, styles[band.fill]]}>
        <Icon name={band.icon} size={16} colour="text" />
        <AppText grow variant="caption" bold colour="text">
          {band.text}
        </AppText>
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: RADIUS.box,
    backgroundColor: colours.surface,
    boxShadow: SOFT_SHADOW,
  },
  body: { flexGrow: 1, justifyContent: 'space-between', padding: SPACE.s },
  band: { minHeight: SPACE.xl, paddingHorizontal: SPACE.s },
  sage: { backgroundColor: colours.sage },
  sky: { backgroundColor: colours.sky },
  field: { backgroundColor: colours.field },
}));
