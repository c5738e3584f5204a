import type { LatLng } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { Pin } from '../../hooks/use-pin';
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
}

/** A map for placing one pin: long-press, drag, search or current location. */
export function PinMap({
  pin,
  point,
  focus,
  icon = 'location',
  onSearch,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const colours = usePalette();
  const spot = pin.pending ?? point;
  const marker = spot && { lat: spot.lat, lng: spot.lng, id: 'pin', icon };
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
        focus={focus ? [focus] : []}
        inset={{ bottom: CONTROL_HEIGHT + SPACE.l }}
        onLongPress={pin.drop}
        onMarkerDrag={(_, to) => pin.drop(to)}
      />
      <MapHint
        error={pin.error}
        text={t(spot ? 'places.dragHint' : 'places.pressHint')}
      />
      <Row style={styles.controls}>
        <View style={styles.fill}>
          <SearchPill label={t('places.picker.search')} onPress={onSearch} />
        </View>
        <View style={styles.disc}>
          {pin.isLocating ? (
            <ActivityIndicator
              aria-label={t('places.location.finding')}
              color={colours.primary}
            />
          ) : (
            <IconButton
              icon="locate"
              colour="primary"
              name={t('places.location.current')}
              onPress={pin.locate}
            />
          )}
        </View>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    start: SPACE.l,
    end: SPACE.l,
    bottom: SPACE.m,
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
