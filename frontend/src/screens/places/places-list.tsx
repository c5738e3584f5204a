import type { Place } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS, PlaceRow } from '../../components/places/place-row';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Footer } from '../../components/ui/footer';
import { Icon } from '../../components/ui/icon';
import { IconButton } from '../../components/ui/icon-button';
import { Row } from '../../components/ui/layout';
import { QueryList } from '../../components/ui/query-list';
import { EmptyState } from '../../components/ui/states';
import { useOrderPlaces, usePlaces } from '../../hooks/use-places';
import { HAS_SERVER } from '../../services/backend';

interface CardProps {
  place: Place;
  /** While reordering: the whole order, and how to change it. */
  order?: Place[];
  onOrder: (order: Place[]) => void;
}

function PlaceCard({ place, order, onOrder }: CardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (): void =>
    navigation.navigate('PlaceForm', { placeId: place.id });
  const arrow = (all: Place[], step: -1 | 1): ReactElement => {
    const to = all.indexOf(place) + step;
    const others = all.filter((other) => other !== place);
    return (
      <IconButton
        icon={step < 0 ? 'arrow-up' : 'arrow-down'}
        name={t(`places.place.${step < 0 ? 'moveUp' : 'moveDown'}`, {
          label: place.label,
        })}
        disabled={!all[to]}
        onPress={() =>
          onOrder([...others.slice(0, to), place, ...others.slice(to)])
        }
      />
    );
  };
  return (
    <Card testID="place-card" onPress={order ? undefined : open}>
      <PlaceRow
        icon={KIND_ICONS[place.kind]}
        fill="sage"
        title={place.label}
        details={[place.address, place.note]}
      >
        {order ? (
          <Row gap="none">
            {arrow(order, -1)}
            {arrow(order, 1)}
          </Row>
        ) : (
          <Icon name="chevron-forward" colour="textMuted" />
        )}
      </PlaceRow>
    </Card>
  );
}

export function PlacesList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePlaces();
  const reorder = useOrderPlaces();
  const [order, setOrder] = useState<Place[]>();
  const places = query.data ?? [];
  const missing = (['home', 'work'] as const).filter(
    (kind) => query.data && !places.some((place) => place.kind === kind),
  );

  const addButton = (kind: Place['kind']): ReactElement => (
    <Button
      key={kind}
      grow
      writes
      kind={kind === 'custom' ? 'add' : 'outline'}
      icon={kind === 'custom' ? 'add' : `${KIND_ICONS[kind]}-outline`}
      label={t(`places.add.${kind}`)}
      onPress={() => navigation.navigate('PlaceForm', { kind })}
    />
  );
  const finishOrder = (ids: string[]): void =>
    reorder.run(ids, { onDone: () => setOrder(undefined) });

  return (
    <>
      <QueryList
        query={query}
        items={order ?? query.data}
        renderItem={(place) => (
          <PlaceCard place={place} order={order} onOrder={setOrder} />
        )}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('places.none')}
            hint={t('places.addHint')}
          />
        }
      />
      <Footer>
        {order ? (
          <Button
            writes
            kind="submit"
            icon="checkmark"
            label={t('places.place.saveOrder')}
            busy={reorder.isPending}
            onPress={() => finishOrder(order.map(({ id }) => id))}
          />
        ) : (
          <>
            {missing.length > 0 && <Row wrap>{missing.map(addButton)}</Row>}
            <Row wrap gap="m">
              {addButton('custom')}
              {HAS_SERVER && places.length > 1 && (
                <Button
                  writes
                  kind="link"
                  icon="swap-vertical"
                  label={t('places.place.reorder')}
                  onPress={() => setOrder(places)}
                />
              )}
            </Row>
          </>
        )}
      </Footer>
    </>
  );
}
