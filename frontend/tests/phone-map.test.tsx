import { fireEvent, render, screen } from '@testing-library/react-native';
import { RouteMap } from '../src/components/map/route-map';
import '../src/services/i18n';

const mockFit = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle, useState } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFit }));
    return <View testID="native-map" {...props} />;
  }
  // As on Android, where a pattern that is taken away stays.
  function Polyline({ lineDashPattern }) {
    const [first] = useState(lineDashPattern);
    return <View testID={(lineDashPattern ?? first) ? 'dashed' : 'solid'} />;
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline };
});

const FROM = { id: 'from', label: 'From', lat: 29.96, lng: 31.257 };
const TO = { id: 'to', label: 'To', lat: 30.071, lng: 31.02 };

const fire = (id, event, nativeEvent) =>
  fireEvent(screen.getByTestId(id), event, { nativeEvent });

jest.useFakeTimers();

it('frames the markers once the map is ready and has a size, and holds still as they move', async () => {
  await render(<RouteMap markers={[FROM, TO]} />);
  await fire('native-map', 'mapReady');
  await fire('map-surface', 'layout', { layout: { width: 360, height: 0 } });
  expect(mockFit).not.toHaveBeenCalled();

  await fire('map-surface', 'layout', { layout: { width: 360, height: 200 } });
  await screen.rerender(<RouteMap markers={[{ ...FROM, lat: 29.9 }, TO]} />);
  expect(mockFit.mock.calls.map(([corners]) => corners)).toEqual([
    [
      { latitude: FROM.lat, longitude: TO.lng },
      { latitude: TO.lat, longitude: FROM.lng },
    ],
  ]);
});

it('reports a long press and a dragged pin', async () => {
  const on = { onLongPress: jest.fn(), onMarkerDrag: jest.fn() };
  await render(<RouteMap markers={[{ ...FROM, draggable: true }]} {...on} />);
  const coordinate = { latitude: 30, longitude: 31 };
  await fire('native-map', 'longPress', { coordinate });
  await fire('marker-from', 'dragEnd', { coordinate });
  expect(on.onLongPress).toHaveBeenCalledWith({ lat: 30, lng: 31 });
  expect(on.onMarkerDrag).toHaveBeenCalledWith('from', { lat: 30, lng: 31 });
});

it('lets the page scroll over a hero, whose dashes go when the road arrives', async () => {
  const hero = (approximate) => (
    <RouteMap hero markers={[]} line={{ points: [FROM, TO], approximate }} />
  );
  await render(hero(true));
  expect(screen.getByTestId('dashed')).toBeOnTheScreen();
  await screen.rerender(hero(false));
  expect(screen.getByTestId('solid')).toBeOnTheScreen();
  expect(screen.getByTestId('map-surface')).toHaveStyle({
    pointerEvents: 'none',
  });
});
