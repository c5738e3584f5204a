import { type LatLng, type Point, toPoint } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { usePin } from '../../hooks/use-pin';
import { usePinnedPoint } from '../../hooks/use-pinned-point';
import { usePlaces } from '../../hooks/use-places';
import { useRecentPlaces } from '../../hooks/use-recent-places';
import { SPACE } from '../../styles/tokens';
import { TextField } from '../form/text-field';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Column, Row } from '../ui/layout';
import { PickerFrame } from './picker-frame';
import { PinMap } from './pin-map';
import { PlaceRow } from './place-row';
import { PlaceSuggestions } from './place-suggestions';

interface Props {
  title: string;
  /** The point chosen before, where the map starts. */
  value?: Point | null;
  /** Results are ranked by their distance from here, else from Home. */
  near?: LatLng | null;
  /** It opens on the list, unless this says on the map, or that the screen has a map of its own. */
  map?: 'first' | 'none';
  /** Gets the point alone, without a saved place's label or note. */
  onPick: (point: Point) => void;
  onClose: () => void;
}

function MapStep({
  value = null,
  near,
  onPick,
  onClose,
}: Omit<Props, 'title'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [point, setPoint] = useState(value);
  const { pin, focus } = usePinnedPoint(value ?? near, setPoint);
  return (
    <>
      <PinMap pin={pin} point={point} focus={focus} onSearch={onClose} />
      {point && (
        <Column style={styles.choice}>
          <PlaceRow icon="location" title={format.address(point.address)} />
          <Button
            label={t('places.picker.usePoint')}
            busy={pin.pending !== undefined}
            onPress={() => onPick(point)}
          />
        </Column>
      )}
    </>
  );
}

/** The one way to choose a place. Mount it to open it. */
export function PlacePicker({
  title,
  value,
  near,
  map,
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [isOnMap, setOnMap] = useState(map === 'first');
  const hasSaved = Boolean(usePlaces().data?.length);
  const { remember } = useRecentPlaces();

  const pick = (point: Point): void => {
    // A saved place is listed already, and must not linger here once it is deleted.
    if (!('label' in point)) remember(point);
    onClose();
    onPick(toPoint(point));
  };
  const here = usePin(pick);
  const leaveMap = (): void => setOnMap(false);

  return (
    <PickerFrame
      title={title}
      onBack={isOnMap && map !== 'first' ? leaveMap : onClose}
    >
      {isOnMap ? (
        <MapStep value={value} near={near} onPick={pick} onClose={leaveMap} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        >
          <TextField
            label={t('places.picker.search')}
            placeholder={t('places.picker.example')}
            icon="search"
            value={typed}
            onChangeText={setTyped}
            error={here.error}
            // The keyboard would cover the saved places, which most people came for.
            autoFocus={!hasSaved || map === 'none'}
            autoCorrect={false}
            returnKeyType="search"
          />
          {map !== 'none' && (
            <Row wrap>
              <Chip
                icon="locate"
                label={t(
                  `places.location.${here.isLocating ? 'finding' : 'current'}`,
                )}
                disabled={here.isLocating}
                onPress={here.locate}
              />
              <Chip
                icon="map-outline"
                label={t('places.picker.onMap')}
                onPress={() => {
                  here.reset();
                  setOnMap(true);
                }}
              />
            </Row>
          )}
          <PlaceSuggestions typed={typed} near={near} onPick={pick} />
        </ScrollView>
      )}
    </PickerFrame>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l, gap: SPACE.m },
  choice: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
