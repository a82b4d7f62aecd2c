import type { Coordinates } from '@sameway/contracts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import type { MapLineProps, MapMarkerProps, MapSurfaceProps } from '../../ports/MapView';
import type { AppRuntime } from '../../runtime/AppRuntime';
import { RuntimeContext } from '../../runtime/runtimeContext';
import { CarMarker } from './layers/CarMarker';
import { MapCamera } from './layers/MapCamera';
import { SearchRing } from './layers/SearchRing';
import { MapScreen } from './MapScreen';

const START = { lat: 0, lng: 0 };
const END = { lat: 0.004, lng: 0 };
const ROUTE = [START, END];

const Surface = jest.fn(({ children }: MapSurfaceProps) => children);
const Marker = jest.fn(({ children }: MapMarkerProps) => children);
const Line = jest.fn<null, [MapLineProps]>(() => null);
const runtime = {
  services: { MapView: { Surface, Marker, Line, Circle: () => null } },
} as unknown as AppRuntime;
const positionStore = createStore<Coordinates>(() => START);

const Car = () => <CarMarker position={useStore(positionStore)} route={ROUTE} accessibilityLabel="Car" />;
const getSurfaceProps = () => Surface.mock.lastCall?.[0];
const panMap = () => {
  act(() => getSurfaceProps()?.onGesture?.());
};
const advanceTime = (durationMs: number) => {
  act(() => {
    jest.advanceTimersByTime(durationMs);
  });
};

type ScreenProps = Partial<ComponentProps<typeof MapScreen>>;

const buildScreen = (props: ScreenProps) => (
  <GestureHandlerRootView>
    <RuntimeContext value={runtime}>
      <MapScreen layers={<MapCamera points={[START]} />} {...props}>
        <Text>Choose a ride</Text>
      </MapScreen>
    </RuntimeContext>
  </GestureHandlerRootView>
);

const renderScreen = (props: ScreenProps = {}, contentHeight = 200) => {
  render(buildScreen(props));
  const layoutEvent = { nativeEvent: { layout: { width: 320, height: 568 } } };
  fireEvent(screen.getByTestId('map-screen'), 'layout', layoutEvent);
  fireEvent(screen.getByTestId('map-canvas'), 'layout', layoutEvent);
  fireEvent(screen.getByTestId('map-sheet'), 'contentSizeChange', 320, contentHeight);
};

const moveCarAfterInterval = () => {
  advanceTime(5_000);
  act(() => {
    positionStore.setState({ lat: 0.002, lng: 0 });
  });
};

beforeEach(() => {
  positionStore.setState(START);
});

test('pads the map by the height of the sheet', () => {
  renderScreen();

  expect(getSurfaceProps()?.padding.bottom).toBe(222);
});

test('leaves part of the map visible above a long sheet', () => {
  renderScreen({}, 2_000);

  expect(getSurfaceProps()?.padding.bottom).toBe(472);
});

test('stops following when the user pans', () => {
  renderScreen();

  panMap();

  expect(getSurfaceProps()?.bounds).toBeNull();
});

test('follows again after Recentre', () => {
  renderScreen();
  panMap();

  fireEvent.press(screen.getByRole('button', { name: 'Recentre map' }));

  expect(getSurfaceProps()?.bounds).not.toBeNull();
});

test('follows again when cameraKey changes', () => {
  renderScreen({ cameraKey: 'accepted' });
  panMap();

  screen.rerender(buildScreen({ cameraKey: 'arrived' }));

  expect(getSurfaceProps()?.bounds).not.toBeNull();
});

test('reports the centre only after a move by the user', () => {
  const onPanEnd = jest.fn();
  renderScreen({ onPanEnd });

  act(() => getSurfaceProps()?.onIdle?.(START));
  panMap();
  act(() => getSurfaceProps()?.onIdle?.(END));

  expect(onPanEnd.mock.calls).toEqual([[END]]);
});

test('hides the search pulse once the camera leaves the ring', () => {
  renderScreen({ layers: <SearchRing center={START} radiusKm={3} /> });
  expect(screen.getByTestId('search-pulse')).toBeOnTheScreen();

  panMap();

  expect(screen.queryByTestId('search-pulse')).toBeNull();
});

test('glides a car over the interval between its fixes', () => {
  renderScreen({ layers: <Car /> });
  moveCarAfterInterval();

  advanceTime(2_500);

  expect(Marker.mock.lastCall?.[0].position.lat).toBeCloseTo(0.001, 5);
});

test('shortens the route behind the car', () => {
  renderScreen({ layers: <Car /> });
  moveCarAfterInterval();

  advanceTime(5_000);

  expect(Line.mock.lastCall?.[0].points).toEqual([{ lat: 0.002, lng: 0 }, END]);
});

test('does not render the map again when a car moves', () => {
  renderScreen({ layers: <Car /> });
  Surface.mockClear();

  moveCarAfterInterval();
  advanceTime(5_000);

  expect(Surface).not.toHaveBeenCalled();
});
