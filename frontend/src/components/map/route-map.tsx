import type { LatLng } from '@carpool/common';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { themedStyles } from '../../styles/theme';
import type { MapInset, SurfaceProps } from './map-props';
import { MapSurface } from './map-surface';
import { useFrame } from './use-frame';

export type { MapMarker } from './map-props';

interface Props extends Pick<
  SurfaceProps,
  'markers' | 'line' | 'onLongPress' | 'onMarkerDrag'
> {
  /**
   * The points to keep in view; the camera moves when their values change.
   * Without it, the map frames everything whenever a marker comes or goes, or
   * the line changes, and holds still while markers move.
   */
  focus?: LatLng[];
  inset?: MapInset;
  /** A picture only, so that the page scrolls over it. */
  hero?: boolean;
  /** It fills its parent unless this gives it a height. */
  style?: StyleProp<ViewStyle>;
}

export function RouteMap({
  focus,
  inset,
  hero,
  style,
  ...surface
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID="map" style={[styles.map, style ?? styles.filling]}>
      <MapSurface
        {...surface}
        frame={useFrame(surface.markers, surface.line, focus)}
        inset={{ top: inset?.top ?? 0, bottom: inset?.bottom ?? 0 }}
        interactive={!hero}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  map: { overflow: 'hidden', backgroundColor: colours.field },
  filling: { flex: 1 },
}));
