import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Text, View, type NativeModules } from 'react-native';
import RNMapView, { Marker as RNMarker, UrlTile } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';
import type { MapSurfaceProps } from '../../ports/MapView';
import { createNativeMapView } from './createNativeMapView';

jest.mock('react-native-maps', () => {
  jest.requireActual<{ NativeModules: typeof NativeModules }>('react-native').NativeModules.RNMapsAirModule =
    {};
  return jest.requireActual<object>('react-native-maps');
});
const { Surface, Marker } = createNativeMapView({ mapboxToken: 'pk.test' });
const animateToRegion = jest.spyOn(RNMapView.prototype, 'animateToRegion').mockImplementation();
const coordinateForPoint = jest
  .spyOn(RNMapView.prototype, 'coordinateForPoint')
  .mockResolvedValue({ latitude: 5, longitude: 6 });
const redraw = jest.spyOn(RNMarker.prototype, 'redraw').mockImplementation();

const BOUNDS = { south: 1, west: 2, north: 3, east: 6 };
const REGION = { latitude: 2, longitude: 4, latitudeDelta: 2, longitudeDelta: 4 };
const CAR_ARTWORK = <Text>car</Text>;

const buildSurface = (props: Partial<MapSurfaceProps> = {}) => (
  <Surface
    bounds={BOUNDS}
    padding={{ top: 100, bottom: 300 }}
    colorScheme="light"
    isInteractive
    isMotionReduced={false}
    {...props}
  />
);

const buildCar = (lat: number, heading = 0) => (
  <Marker position={{ lat, lng: 0 }} heading={heading} anchor="center" zIndex={1} accessibilityLabel="Car">
    {CAR_ARTWORK}
  </Marker>
);

const getMap = () => screen.UNSAFE_getByType(RNMapView);
const getHostMap = () => getMap().find((node) => typeof node.type === 'string');
const advanceFrame = () => {
  act(() => {
    jest.advanceTimersByTime(20);
  });
};

const renderReadyMap = (props: Partial<MapSurfaceProps> = {}) => {
  render(buildSurface(props));
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  fireEvent(getHostMap(), 'mapReady');
  advanceFrame();
};

test.each([
  ['light', 'streets-v12'],
  ['dark', 'dark-v11'],
] as const)('draws the %s Mapbox style beneath the shapes', (colorScheme, style) => {
  renderReadyMap({ colorScheme });

  expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
    urlTemplate: `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test`,
    zIndex: -1,
  });
});

test('hides the platform map', () => {
  renderReadyMap();

  expect(getMap().props.mapType).toBe(Platform.OS === 'android' ? 'none' : 'standard');
  expect(screen.UNSAFE_getByType(UrlTile).props.shouldReplaceMapContent).toBe(true);
});

test.each(['Mapbox', '© Mapbox', '© OpenStreetMap', 'Improve this map'])('links to "%s"', (name) => {
  renderReadyMap();

  expect(screen.getByRole('link', { name })).toBeOnTheScreen();
});

test.each([
  ['light', '#0e1012'],
  ['dark', '#ffffff'],
] as const)('draws the wordmark on the %s style in %s', (colorScheme, color) => {
  renderReadyMap({ colorScheme });

  expect(screen.UNSAFE_getByType(SvgXml).props.color).toBe(color);
});

test('sets the padding only once the map is ready', () => {
  render(buildSurface());
  expect(getMap().props.mapPadding).toBeUndefined();

  fireEvent(getHostMap(), 'mapReady');

  expect(getMap().props.mapPadding).toEqual({ top: 100, bottom: 300, left: 0, right: 0 });
});

test('frames the first bounds without animation', () => {
  renderReadyMap();

  expect(animateToRegion.mock.calls).toEqual([[REGION, 0]]);
});

test.each([
  [false, 600],
  [true, 0],
])('with isMotionReduced %s, moves to later bounds in %i ms', (isMotionReduced, durationMs) => {
  renderReadyMap({ isMotionReduced });

  screen.rerender(buildSurface({ isMotionReduced, bounds: { ...BOUNDS } }));
  advanceFrame();

  expect(animateToRegion).toHaveBeenLastCalledWith(REGION, durationMs);
});

test('keeps the region that the user chose when the colour scheme changes', () => {
  const pannedRegion = { ...REGION, latitude: 9 };
  renderReadyMap({ bounds: null });
  fireEvent(getMap(), 'regionChangeComplete', pannedRegion, {});

  screen.rerender(buildSurface({ bounds: null, colorScheme: 'dark' }));

  expect(getMap().props.initialRegion).toEqual(pannedRegion);
});

test('reports a pan although the region event lacks isGesture', () => {
  const onGesture = jest.fn();
  renderReadyMap({ onGesture });

  fireEvent(getMap(), 'panDrag');
  fireEvent(getMap(), 'regionChange', REGION, { isGesture: false });

  expect(onGesture).toHaveBeenCalled();
});

test('reports no gesture for its own camera move', () => {
  const onGesture = jest.fn();
  renderReadyMap({ onGesture });

  fireEvent(getMap(), 'regionChange', REGION, { isGesture: false });

  expect(onGesture).not.toHaveBeenCalled();
});

test('reports the position at the centre of the viewport when the camera stops', async () => {
  const onIdle = jest.fn();
  renderReadyMap({ onIdle });

  fireEvent(getMap(), 'regionChangeComplete', REGION, {});
  await act(() => Promise.resolve());

  expect(coordinateForPoint).toHaveBeenCalledWith({ x: 200, y: 300 });
  expect(onIdle).toHaveBeenCalledWith({ lat: 5, lng: 6 });
});

test('does not report a tap on a marker as a tap on the map', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  fireEvent(getMap(), 'press', {
    nativeEvent: { action: 'marker-press', coordinate: { latitude: 7, longitude: 8 } },
  });
  fireEvent(getMap(), 'press', {
    nativeEvent: { action: 'press', coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onPress.mock.calls).toEqual([[{ lat: 1, lng: 2 }]]);
});

test('gives a marker no title, which a tap would show in a callout', () => {
  renderReadyMap({ children: buildCar(0) });

  expect(screen.UNSAFE_getByType(RNMarker).props.title).toBeUndefined();
});

test('gives a marker its label as the title while TalkBack is on', async () => {
  jest.mocked(AccessibilityInfo).isScreenReaderEnabled.mockResolvedValueOnce(true);

  renderReadyMap({ children: buildCar(0) });
  await act(() => Promise.resolve());

  expect(screen.UNSAFE_getByType(RNMarker).props.title).toBe(Platform.OS === 'android' ? 'Car' : undefined);
});

test('rotates the content of a marker on iOS only, where rotation is ignored', () => {
  renderReadyMap({ children: buildCar(0, 90) });

  const rotatedViews = screen
    .UNSAFE_getAllByType(View)
    .filter((view) => JSON.stringify(view.props.style ?? {}).includes('90deg'));
  expect(rotatedViews.length > 0).toBe(Platform.OS === 'ios');
  expect(screen.UNSAFE_getByType(RNMarker).props.rotation).toBe(90);
});

test('does not redraw the bitmap of a marker that only moves', () => {
  renderReadyMap({ children: buildCar(0) });
  redraw.mockClear();

  screen.rerender(buildSurface({ children: buildCar(1) }));

  expect(redraw).not.toHaveBeenCalled();
});
