import {
  missingKinds,
  type Place,
  type Point,
  savedRouteBetween,
  usualStartFor,
} from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePicker } from '../../components/places/place-picker';
import { KIND_ICONS } from '../../components/places/place-row';
import { Chip } from '../../components/ui/chip';
import { useIsOffline } from '../../hooks/use-is-offline';
import { usePlaces } from '../../hooks/use-places';
import { useSavedRoutes } from '../../hooks/use-saved-routes';
import { useTakeRoute } from '../../hooks/use-take-route';
import { Rail } from './rail';

/** The rest are in the picker and under Saved. */
const MOST_SHOWN = 12;

/** Each chip is a destination: from Home, or from Work if it is Home itself. */
export function PlaceChips({
  isDriver,
}: {
  isDriver: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const take = useTakeRoute();
  const isOffline = useIsOffline();
  const { data: places } = usePlaces();
  const { data: routes = [] } = useSavedRoutes();
  const [awaitingStart, setAwaitingStart] = useState<Place>();
  if (!places?.length) return null;

  function go(from: Point, to: Point): void {
    const way = savedRouteBetween(routes, from, to) ?? { from, to };
    if (isDriver) take.offer(way);
    else take.search(way);
  }
  const goTo = (place: Place): void => {
    const start = usualStartFor(places, place);
    if (start) go(start, place);
    else setAwaitingStart(place);
  };
  // Until there is a route, the set-up card asks for these.
  const missing = routes.length ? missingKinds(places) : [];

  return (
    <>
      <Rail>
        {places.slice(0, MOST_SHOWN).map((place) => (
          <Chip
            key={place.id}
            icon={KIND_ICONS[place.kind]}
            label={place.label}
            onPress={() => goTo(place)}
          />
        ))}
        {(missing.length ? missing : (['custom'] as const)).map((kind) => (
          <Chip
            key={kind}
            icon="add"
            label={t(`places.add.${kind}`)}
            disabled={isOffline}
            onPress={() => navigation.navigate('PlaceForm', { kind })}
          />
        ))}
      </Rail>
      {awaitingStart && (
        <PlacePicker
          title={t('places.whereFrom')}
          onPick={(from) => go(from, awaitingStart)}
          onClose={() => setAwaitingStart(undefined)}
        />
      )}
    </>
  );
}
