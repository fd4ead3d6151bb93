import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { animateToRegion } from 'react-native-maps';
import { Car } from './Marks';
import { RideMap } from './RideMap';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('../ui/Icon', () => ({ Icon: () => null }));
jest.mock('../../hooks/account/region', () => ({ useRegion: () => ({ units: 'km' }) }));
jest.mock('../../hooks/places/places', () => ({
  useTilesUrl: () => 'https://example.com/{z}/{x}/{y}.png',
  useMapLabels: (view) => (view ? [{ name: 'Leamouth', lat: 51.49, lng: 0.012 }] : []),
}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const handle = { animateToRegion: jest.fn() };
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    return <View testID="platform-map" {...props} />;
  }
  return {
    __esModule: true,
    ...handle,
    default: MapView,
    Marker: (props) => <View testID={`marker ${props.accessibilityLabel}`} {...props} />,
    Polyline: (props) => <View testID="route" {...props} />,
  };
});

const pickup = { lat: 51.5, lng: 0 };
const dropoff = { lat: 51.52, lng: 0.02 };
const car = { id: 'a', lat: 51.51, lng: 0 };
const elsewhere = { latitude: 51.6, longitude: 0.1, latitudeDelta: 0.01, longitudeDelta: 0.01 };

const resize = (height) =>
  fireEvent(screen.getByTestId('ride-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height } },
  });

function show(props) {
  render(<RideMap {...props} />);
  resize(700);
  return (changes) => screen.rerender(<RideMap {...props} {...changes} />);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe("the phone's own map", () => {
  const map = () => screen.getByTestId('platform-map');
  const lookingAt = () => animateToRegion.mock.lastCall[0].latitude;

  function showReady(props) {
    Constants.expoConfig.extra.hasMapsKey = Platform.OS === 'android';
    const update = show(props);
    fireEvent(map(), 'mapReady');
    return update;
  }

  function panAway() {
    fireEvent(map(), 'panDrag');
    fireEvent(map(), 'regionChangeComplete', elsewhere, {});
  }

  test('shows the trip, and tells which car was tapped', () => {
    const onCarPress = jest.fn();
    showReady({ pickup, dropoff, cars: [{ ...car, label: '£7.44' }], onCarPress });
    expect(screen.getByTestId('marker Pickup')).toHaveProp('coordinate', {
      latitude: 51.5,
      longitude: 0,
    });
    expect(screen.getByTestId('route').props.coordinates).toHaveLength(2);
    fireEvent.press(screen.getByTestId('marker Car, £7.44'));
    expect(onCarPress).toHaveBeenCalledWith('a');
  });

  test('refits for a first frame, a new key or a resize, and for nothing else', () => {
    const update = showReady({ frame: [], frameKey: 1 });
    update({ frame: [pickup] });
    expect(lookingAt()).toBeCloseTo(51.5, 4);
    panAway();
    update({ frame: [dropoff] });
    expect(animateToRegion).toHaveBeenCalledTimes(2);
    update({ frame: [dropoff], inset: { bottom: 200 } });
    expect(lookingAt()).toBe(51.6);
    resize(500);
    expect(lookingAt()).toBeCloseTo(51.52, 4);
    update({ frame: [car], frameKey: 2 });
    expect(lookingAt()).toBeCloseTo(51.51, 4);
  });

  test('only the user moves the fixed pin, and a resize leaves it there', () => {
    const onCentreChange = jest.fn();
    showReady({ frame: [pickup], onCentreChange, pinTone: 'dropoff' });
    expect(screen.getByLabelText('Drop-off')).toBeOnTheScreen();
    fireEvent(map(), 'regionChangeComplete', animateToRegion.mock.lastCall[0], {});
    expect(onCentreChange).not.toHaveBeenCalled();
    panAway();
    expect(onCentreChange).toHaveBeenCalledWith({ lat: 51.6, lng: 0.1 }, true);
    resize(500);
    expect(lookingAt()).toBe(51.6);
  });

  test('follows a moving car, but not under a finger or after a pan', () => {
    const driving = (lat) => ({
      frame: [() => ({ lat, lng: 0 })],
      movingMark: (Anchor) => <Car Anchor={Anchor} car={{ lat, lng: 0 }} />,
    });
    const update = showReady(driving(51.5));
    update(driving(51.51));
    expect(lookingAt()).toBe(51.51);
    fireEvent(map(), 'panDrag');
    update(driving(51.52));
    panAway();
    update(driving(51.53));
    expect(lookingAt()).toBe(51.51);
  });

  test('a car glides to its new position', () => {
    const latitude = () => screen.getByTestId('marker Car').props.coordinate.latitude;
    showReady({ cars: [car] })({ cars: [{ ...car, lat: 51.512 }] });
    act(() => jest.advanceTimersByTime(500));
    expect(latitude()).toBeCloseTo(51.511, 3);
    act(() => jest.advanceTimersByTime(600));
    expect(latitude()).toBe(51.512);
  });
});

if (Platform.OS === 'android') {
  describe('the keyless map', () => {
    const hidden = { includeHiddenElements: true };
    const tiles = () => screen.getAllByTestId('street-tile', hidden);
    const touch = (name, ...heights) =>
      fireEvent(screen.getByTestId('drawn-map'), name, {
        nativeEvent: { touches: heights.map((pageY) => ({ pageX: 100, pageY })) },
      });

    function showKeyless(props, inExpoGo = false) {
      isRunningInExpoGo.mockReturnValue(inExpoGo);
      Constants.expoConfig.extra.hasMapsKey = inExpoGo;
      show({ frame: [pickup], ...props });
    }

    test("is used in Expo Go even with a key, shows the server's streets, and pinches", () => {
      showKeyless({}, true);
      expect(screen.queryByTestId('platform-map')).toBeNull();
      expect(tiles().map(({ props }) => props.source.uri)).toContain(
        'https://example.com/16/32768/21794.png',
      );
      tiles().forEach((tile) => fireEvent(tile, 'load'));
      expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
      touch('responderGrant', 150);
      touch('responderMove', 150, 250);
      touch('responderMove', 100, 300);
      expect(tiles()[0].props.source.uri).toContain('/17/');
    });

    test('asks again for a tile that failed, three times at most', () => {
      showKeyless();
      const [loaded, refused] = [0, 1].map((at) => () => tiles()[at]);
      const firstLoaded = loaded();
      fireEvent(firstLoaded, 'load');
      const askedAgain = [1, 2, 3, 4].map(() => {
        const image = refused();
        fireEvent(image, 'error');
        act(() => jest.advanceTimersByTime(60_000));
        return refused() !== image;
      });
      expect(askedAgain).toEqual([true, true, true, false]);
      expect(loaded() === firstLoaded).toBe(true);
    });

    test('with no streets, shows names and lets the pin be moved', () => {
      const [onCentreChange, onCarPress] = [jest.fn(), jest.fn()];
      showKeyless({ dropoff, cars: [car], onCentreChange, onCarPress });
      tiles().forEach((tile) => fireEvent(tile, 'error'));
      expect(screen.getByText('Leamouth', hidden)).toBeOnTheScreen();
      fireEvent.press(screen.getByLabelText('Car'));
      expect(onCarPress).toHaveBeenCalledWith('a');

      touch('responderGrant', 100);
      touch('responderMove', 200);
      touch('responderRelease');
      // With no streets it backs out to district zoom, where 100 points are 1.19 km.
      expect(onCentreChange.mock.calls).toEqual([
        [{ lat: expect.closeTo(51.5107, 4), lng: 0 }, true],
      ]);
    });
  });
}
