import type { LatLng } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Pin } from '../../hooks/use-pin';
import { useHomeCity } from '../../hooks/use-places';
import { themedStyles, usePalette } from '../../styles/theme';
import {
  CONTROL_HEIGHT,
  RADIUS,
  SOFT_SHADOW,
  SPACE,
} from '../../styles/tokens';
import { RouteMap } from '../map/route-map';
import type { IconName } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { MapHint } from './map-hint';
import { SearchPill } from './search-pill';

interface Props {
  pin: Pin;
  point: LatLng | null;
  /** What to show. It should not follow a drag, or the map would jump under the finger. */
  focus?: LatLng | null;
  icon?: IconName;
  onSearch: () => void;
  /** For a small map. Its controls then keep to the corners. */
  onEnlarge?: () => void;
}

/** A map for placing one pin: long-press, drag, search or current location. */
export function PinMap({
  pin,
  point,
  focus,
  icon = 'location',
  onSearch,
  onEnlarge,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const colours = usePalette();
  const homeCity = useHomeCity();
  const spot = pin.pending ?? point;
  const marker = spot && { lat: spot.lat, lng: spot.lng, id: 'pin', icon };
  const disc = (
    glyph: IconName,
    name: string,
    onPress: () => void,
  ): ReactElement => (
    <View style={styles.disc}>
      <IconButton icon={glyph} colour="primary" name={name} onPress={onPress} />
    </View>
  );
  return (
    <View style={styles.fill}>
      <RouteMap
        markers={
          marker
            ? [
                {
                  ...marker,
                  label: t('places.pin'),
                  colour: 'pin',
                  draggable: true,
                },
              ]
            : []
        }
        focus={focus ? [focus] : homeCity}
        inset={{ bottom: CONTROL_HEIGHT + SPACE.l }}
        onLongPress={pin.drop}
        onMarkerDrag={(_, to) => pin.drop(to)}
      />
      <MapHint
        error={pin.error}
        text={t(spot ? 'places.dragHint' : 'places.pressHint')}
      />
      <Row style={styles.controls}>
        {onEnlarge ? (
          <>
            {disc('expand', t('places.enlarge'), onEnlarge)}
            <View style={styles.gap} />
            {disc('search', t('places.picker.search'), onSearch)}
          </>
        ) : (
          <View style={styles.fill}>
            <SearchPill label={t('places.picker.search')} onPress={onSearch} />
          </View>
        )}
        {pin.isLocating ? (
          <View style={styles.disc}>
            <ActivityIndicator
              aria-label={t('places.location.finding')}
              color={colours.primary}
            />
          </View>
        ) : (
          disc('locate', t('places.location.current'), pin.locate)
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  gap: { flex: 1, pointerEvents: 'none' },
  controls: {
    pointerEvents: 'box-none',
    position: 'absolute',
    start: SPACE.l,
    end: SPACE.l,
    // Clear of the map's credit line.
    bottom: SPACE.l,
  },
  disc: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    justifyContent: 'center',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colours.controlBorder,
    borderRadius: RADIUS.round,
    backgroundColor: colours.surface,
    boxShadow: SOFT_SHADOW,
  },
}));
