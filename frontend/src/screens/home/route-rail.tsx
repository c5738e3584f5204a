import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteTile, useTileSide } from '../../components/places/route-tile';
import { SectionHeading } from '../../components/places/section-heading';
import { AppText } from '../../components/ui/app-text';
import { Fact } from '../../components/ui/fact';
import { Icon } from '../../components/ui/icon';
import { Column } from '../../components/ui/layout';
import { Tappable } from '../../components/ui/tappable';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useMe } from '../../hooks/use-me';
import { useSavedRoutes } from '../../hooks/use-saved-routes';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Rail } from './rail';
import { useRouteTiles } from './use-route-tiles';

/** Saved routes: one tap searches for a passenger, and fills Offer Ride for a driver. */
export function RouteRail({
  isDriver,
}: {
  isDriver: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { circlesOnly } = useMe();
  const side = useTileSide();
  const { data: routes } = useSavedRoutes();
  const tiles = useRouteTiles(routes ?? [], isDriver);
  const add = (): void => navigation.navigate('RouteForm');

  if (!routes?.length) return null;
  return (
    <Column gap="none">
      <SectionHeading
        title={t('home.routes')}
        action={{
          label: t('home.manage'),
          onPress: () => navigation.navigate('SavedPage', { tab: 'routes' }),
        }}
      />
      <Rail>
        {tiles.map((tile) => (
          <RouteTile key={tile.route.id} {...tile} />
        ))}
        {!isOffline && (
          <Tappable onPress={add} style={[styles.add, { width: side }]}>
            <Icon name="add-circle-outline" size={28} colour="primary" />
            <AppText centred bold variant="meta" colour="primary">
              {t('places.route.add')}
            </AppText>
          </Tappable>
        )}
      </Rail>
      {circlesOnly && !isDriver && (
        <Column style={styles.note}>
          <Fact icon="people-outline" text={t('home.circlesOnly')} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  note: { marginTop: SPACE.s },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.s,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.controlBorder,
    borderRadius: RADIUS.box,
  },
}));
