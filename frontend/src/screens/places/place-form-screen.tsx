import type { Place, PlaceKind, Point } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PinMap } from '../../components/places/pin-map';
import { PlacePicker } from '../../components/places/place-picker';
import { KIND_ICONS } from '../../components/places/place-row';
import { Button } from '../../components/ui/button';
import { IconButton } from '../../components/ui/icon-button';
import { Screen } from '../../components/ui/screen';
import { usePinnedPoint } from '../../hooks/use-pinned-point';
import { usePlaces } from '../../hooks/use-places';
import { SPACE } from '../../styles/tokens';
import type { ScreenProps } from '../../utils/routes';
import { PlaceDetails } from './place-details';
import { usePlaceForm } from './use-place-form';
import { WithSaved } from './with-saved';

interface Props {
  place: Place | undefined;
  kind: PlaceKind;
}

/** A new place starts as a full map. The fields appear once it has a pin. */
function PlaceEditor({ place, kind }: Props): ReactElement {
  const { t } = useTranslation();
  const editing = usePlaceForm(place, kind);
  const { point } = editing;
  // The map shrinks for the fields, so it has to centre on a new place's first pin.
  const [firstPin, setFirstPin] = useState<Point | undefined>(place);
  const { pin, focus, jumpTo, lookAt } = usePinnedPoint(firstPin, (placed) => {
    setFirstPin(firstPin ?? placed);
    editing.moveTo(placed);
  });
  const [isSearching, setSearching] = useState(false);
  const [isEnlarged, setEnlarged] = useState(false);
  const hasFields = point !== null && !isEnlarged;
  const title = place ? place.label : t(`places.add.${kind}`);

  return (
    <Screen
      fill
      title={title}
      actions={
        place && (
          <IconButton
            writes
            icon="trash-outline"
            colour="danger"
            name={t('places.place.delete')}
            onPress={() => void editing.remove(place)}
          />
        )
      }
      footer={
        isEnlarged ? (
          <Button
            label={t('places.picker.usePoint')}
            busy={pin.pending !== undefined}
            onPress={() => {
              setEnlarged(false);
              if (point) lookAt(point);
            }}
          />
        ) : (
          point && (
            <Button
              writes
              kind="submit"
              label={t('places.place.save')}
              busy={editing.isSaving || pin.pending !== undefined}
              onPress={editing.save}
            />
          )
        )
      }
    >
      <View style={styles.map}>
        <PinMap
          pin={pin}
          point={point}
          focus={focus}
          icon={KIND_ICONS[editing.kind]}
          onSearch={() => setSearching(true)}
          onEnlarge={hasFields ? () => setEnlarged(true) : undefined}
        />
      </View>
      {hasFields && (
        <View style={styles.details}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.fields}
          >
            <PlaceDetails place={place} editing={editing} />
          </ScrollView>
        </View>
      )}
      {isSearching && (
        <PlacePicker
          map="none"
          title={title}
          near={point}
          onPick={jumpTo}
          onClose={() => setSearching(false)}
        />
      )}
    </Screen>
  );
}

export function PlaceFormScreen({
  route,
}: ScreenProps<'PlaceForm'>): ReactElement {
  const { placeId, kind = 'custom' } = route.params ?? {};
  return (
    <WithSaved query={usePlaces()} id={placeId}>
      {(place) => <PlaceEditor place={place} kind={kind} />}
    </WithSaved>
  );
}

const styles = StyleSheet.create({
  map: { flex: 2 },
  details: { flex: 3 },
  fields: { padding: SPACE.l, paddingTop: SPACE.m, gap: SPACE.m },
});
