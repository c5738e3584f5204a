import {
  distanceM,
  labelFromAddress,
  type LatLng,
  matchesTyped,
  placeAt,
  type Point,
} from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/use-format';
import { useGeoSearch } from '../../hooks/use-geo';
import { useHome, usePlaces } from '../../hooks/use-places';
import { useRecentPlaces } from '../../hooks/use-recent-places';
import { AppText } from '../ui/app-text';
import { Column } from '../ui/layout';
import { EmptyState, PendingState } from '../ui/states';
import { KIND_ICONS, PlaceRow } from './place-row';
import { SectionHeading } from './section-heading';

interface Props {
  typed: string;
  near?: LatLng | null;
  onPick: (point: Point) => void;
}

/** "Maadi, Cairo" as a result shows it: its name over the rest. */
function nameAndArea(address: string): { title: string; details: string[] } {
  const title = labelFromAddress(address);
  const [, first, rest] = /^([^,،]*)[,،]\s*(.*)/.exec(address) ?? [];
  return { title, details: [rest && first === title ? rest : address] };
}

/** Saved places, then recent ones, then what the server finds. The first two need no connection. */
export function PlaceSuggestions({ typed, near, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: places = [] } = usePlaces();
  const recents = useRecentPlaces();
  const home = useHome();
  const search = useGeoSearch(typed, near ?? home ?? recents.points[0]);

  const matches = ({ address }: Point, ...names: string[]): boolean =>
    matchesTyped(typed, [...names, address, format.address(address)]);
  const saved = places.filter((place) =>
    matches(place, place.label, place.note),
  );
  const recent = recents.points.filter(
    (point) => matches(point) && !placeAt(saved, point),
  );
  const found = search.places.filter(
    (place) => !placeAt([...saved, ...recent], place),
  );
  const isTyping = typed.trim() !== '';
  const isEmpty = saved.length + recent.length + found.length === 0;

  return (
    <Column gap="xs">
      {saved.length > 0 && (
        <SectionHeading minor title={t('places.picker.saved')} />
      )}
      {saved.map((place) => (
        <PlaceRow
          key={place.id}
          testID="suggestion"
          icon={KIND_ICONS[place.kind]}
          fill="sage"
          title={place.label}
          details={[format.address(place.address), place.note]}
          onPress={() => onPick(place)}
        />
      ))}
      {recent.length > 0 && (
        <SectionHeading
          minor
          title={t('places.picker.recent')}
          action={{ label: t('places.picker.clear'), onPress: recents.clear }}
        />
      )}
      {recent.map((point) => (
        <PlaceRow
          key={`${point.lat},${point.lng}`}
          testID="suggestion"
          icon="time-outline"
          {...nameAndArea(format.address(point.address))}
          onPress={() => onPick(point)}
        />
      ))}
      {found.length > 0 && (
        <SectionHeading minor title={t('places.picker.results')} />
      )}
      {found.map((place) => (
        <PlaceRow
          key={place.id}
          testID="suggestion"
          icon="location-outline"
          title={place.name}
          details={[place.area ?? place.address]}
          onPress={() => onPick(place)}
        >
          {near && (
            <AppText variant="caption">
              {format.distance(distanceM(near, place))}
            </AppText>
          )}
        </PlaceRow>
      ))}
      {isTyping &&
        (search.isPaused || search.error || (isEmpty && search.isSearching) ? (
          <PendingState query={search} />
        ) : (
          isEmpty && (
            <EmptyState
              icon="search-outline"
              title={t('places.picker.none')}
              hint={t('places.picker.noneHint')}
            />
          )
        ))}
    </Column>
  );
}
