import { missingKinds, type Place } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KIND_ICONS, PlaceRow } from '../../components/places/place-row';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { ScreenFooter } from '../../components/ui/screen-footer';
import { Icon } from '../../components/ui/icon';
import { IconButton } from '../../components/ui/icon-button';
import { Column, Row } from '../../components/ui/layout';
import { QueryList } from '../../components/ui/query-list';
import { EmptyState } from '../../components/ui/states';
import { useFormat } from '../../hooks/use-format';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useOrderPlaces, usePlaces } from '../../hooks/use-places';
import { HAS_SERVER } from '../../services/backend';
import { SPACE } from '../../styles/tokens';

interface CardProps {
  place: Place;
  /** While reordering: the whole order, and how to change it. */
  order?: Place[];
  onOrder: (order: Place[]) => void;
}

function PlaceCard({ place, order, onOrder }: CardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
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
        details={[format.address(place.address), place.note]}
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

/** Holds the spot of a Home or Work that is not saved yet. */
function MissingCard({ kind }: { kind: 'home' | 'work' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('PlaceForm', { kind })}>
      <PlaceRow
        icon={`${KIND_ICONS[kind]}-outline`}
        fill="sky"
        title={t(`places.add.${kind}`)}
      >
        <Icon name="add" size={24} colour="primary" />
      </PlaceRow>
    </Card>
  );
}

export function PlacesList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = usePlaces();
  const reorder = useOrderPlaces();
  const [order, setOrder] = useState<Place[]>();
  const places = query.data ?? [];
  const missing =
    query.data && !order && !isOffline ? missingKinds(places) : [];
  const endOrdering = (): void => setOrder(undefined);

  return (
    <>
      <QueryList
        query={query}
        items={order ?? query.data}
        renderItem={(place) => (
          <PlaceCard place={place} order={order} onOrder={setOrder} />
        )}
        header={
          missing.length ? (
            <Column gap="m" style={styles.missing}>
              {missing.map((kind) => (
                <MissingCard key={kind} kind={kind} />
              ))}
            </Column>
          ) : undefined
        }
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('places.none')}
            hint={t('places.addHint')}
          />
        }
      />
      <ScreenFooter>
        {order ? (
          <Row wrap gap="m" style={styles.buttons}>
            <Button
              grow
              writes
              kind="submit"
              icon="checkmark"
              label={t('places.place.saveOrder')}
              busy={reorder.isPending}
              onPress={() =>
                reorder.run(
                  order.map(({ id }) => id),
                  { onDone: endOrdering },
                )
              }
            />
            <Button
              kind="link"
              label={t('places.place.keepOrder')}
              onPress={endOrdering}
            />
          </Row>
        ) : (
          <Row wrap gap="m" style={styles.buttons}>
            <Button
              grow
              writes
              kind="add"
              icon="add"
              label={t('places.add.custom')}
              onPress={() => navigation.navigate('PlaceForm')}
            />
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
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  missing: { marginBottom: SPACE.m },
  buttons: { justifyContent: 'center', rowGap: SPACE.xs },
});
