import { routeBetween } from '@carpool/common';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { RouteHero } from '../src/components/map/route-hero';
import { RouteMap } from '../src/components/map/route-map';
import '../src/services/i18n';

const mockFit = jest.fn();
jest.mock('react-native-maps', () => {
  const { useImperativeHandle, useState } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFit }));
    return <View {...props} testID="phone-map" />;
  }
  // As on Android, where a pattern that is taken away stays.
  function Polyline({ lineDashPattern }) {
    const [first] = useState(lineDashPattern);
    return <View testID="line" lineDashPattern={lineDashPattern ?? first} />;
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline };
});

jest.mock('../src/hooks/use-geo', () => ({ useGeoRoute: () => undefined }));

const MAADI = { lat: 29.96, lng: 31.257 };
const GIZA = { lat: 30.01, lng: 31.21 };
const at = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const car = (point) => ({
  ...point,
  id: 'car',
  label: 'Karim',
  character: 'K',
});
const end = { ...GIZA, id: 'to', label: 'Giza' };

const layOut = (height) =>
  fireEvent(screen.getByTestId('map-surface'), 'layout', {
    nativeEvent: { layout: { width: 360, height } },
  });

beforeEach(() => mockFit.mockClear());

it('reports a long press and a dragged pin as points', async () => {
  const [onLongPress, onMarkerDrag] = [jest.fn(), jest.fn()];
  const markers = [{ ...car(MAADI), draggable: true }];
  await render(<RouteMap {...{ markers, onLongPress, onMarkerDrag }} />);
  const event = { nativeEvent: { coordinate: at(GIZA) } };
  await fireEvent(screen.getByTestId('phone-map'), 'longPress', event);
  await fireEvent(screen.getByLabelText('Karim'), 'dragEnd', event);
  expect(onLongPress).toHaveBeenCalledWith(GIZA);
  expect(onMarkerDrag).toHaveBeenCalledWith('car', GIZA);
});

it('frames its markers once it has a size, holds still while one moves, and follows a focus', async () => {
  await render(<RouteMap markers={[car(MAADI), end]} />);
  await fireEvent(screen.getByTestId('phone-map'), 'mapReady');
  await layOut(0);
  expect(mockFit).not.toHaveBeenCalled();
  await layOut(200);
  expect(mockFit.mock.calls[0][0]).toEqual([
    { latitude: MAADI.lat, longitude: GIZA.lng },
    { latitude: GIZA.lat, longitude: MAADI.lng },
  ]);

  const moved = { lat: 29.97, lng: 31.25 };
  const markers = [car(moved), end];
  await screen.rerender(<RouteMap markers={markers} />);
  expect(screen.getByLabelText('Karim')).toHaveProp('coordinate', at(moved));
  expect(mockFit).toHaveBeenCalledTimes(1);

  await screen.rerender(<RouteMap markers={markers} focus={[moved]} />);
  await screen.rerender(<RouteMap markers={markers} focus={[{ ...moved }]} />);
  expect(mockFit).toHaveBeenCalledTimes(2);
});

it('dashes an approximate line, and credits one that follows roads', async () => {
  const map = (approximate) => (
    <RouteMap markers={[]} line={{ points: [MAADI, GIZA], approximate }} />
  );
  await render(map(true));
  expect(screen.getByTestId('line')).toHaveProp('lineDashPattern', [8, 8]);
  expect(screen.queryByText(/OpenStreetMap/)).toBeNull();
  await screen.rerender(map(false));
  expect(screen.getByTestId('line').props.lineDashPattern).toBeUndefined();
  expect(screen.getByText(/OpenStreetMap/)).toBeOnTheScreen();
});

it('lays later markers on top', async () => {
  await render(<RouteMap markers={[end, car(GIZA)]} />);
  expect(screen.getByLabelText('Karim').props.zIndex).toBeGreaterThan(
    screen.getByLabelText('Giza').props.zIndex,
  );
});

it('gives a pickup its own ring, or a badge where that would hide the start', async () => {
  const pickup = { ...MAADI, lat: 29.969 };
  const hero = (to) => (
    <RouteHero
      route={routeBetween(
        { ...MAADI, address: 'Maadi' },
        { ...to, address: 'Work' },
      )}
      pickup={pickup}
    />
  );
  await render(hero({ lat: 29.96, lng: 31.24 }));
  expect(screen.getByLabelText('Your pickup')).toHaveProp(
    'coordinate',
    at(pickup),
  );
  expect(screen.queryByTestId('marker-badge')).toBeNull();

  await screen.rerender(hero(GIZA));
  expect(screen.queryByTestId('marker-pickup')).toBeNull();
  expect(screen.getByLabelText(/Maadi.*Your pickup/)).toContainElement(
    screen.getByTestId('marker-badge'),
  );
});

it('lets the page scroll over a hero', async () => {
  await render(<RouteMap hero markers={[end]} />);
  expect(screen.getByTestId('map-surface')).toHaveStyle({
    pointerEvents: 'none',
  });
});
