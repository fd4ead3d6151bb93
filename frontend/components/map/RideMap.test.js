import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { animateToRegion } from 'react-native-maps';
import { RideMap } from './RideMap';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('../ui/Icon', () => ({ Icon: () => null }));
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
    const [onCentreChange, onViewChange] = [jest.fn(), jest.fn()];
    showReady({ frame: [pickup], onCentreChange, onViewChange, pinTone: 'dropoff' });
    expect(screen.getByLabelText('Drop-off')).toBeOnTheScreen();
    fireEvent(map(), 'regionChangeComplete', animateToRegion.mock.lastCall[0], {});
    expect(onViewChange.mock.lastCall[0].radiusKm).toBeCloseTo(0.84, 1);
    expect(onCentreChange).not.toHaveBeenCalled();
    panAway();
    expect(onCentreChange).toHaveBeenCalledWith({ lat: 51.6, lng: 0.1 });
    resize(500);
    expect(lookingAt()).toBe(51.6);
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
  test('with no maps key, a drawn map shows the trip and lets the pin be moved', () => {
    Constants.expoConfig.extra.hasMapsKey = false;
    const [onCentreChange, onCarPress] = [jest.fn(), jest.fn()];
    const labels = [{ name: 'Leamouth', lat: 51.49, lng: 0.012 }];
    show({ frame: [pickup], dropoff, cars: [car], labels, onCentreChange, onCarPress });
    expect(screen.queryByTestId('platform-map')).toBeNull();
    expect(screen.getByText('Leamouth', { includeHiddenElements: true })).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Car'));
    expect(onCarPress).toHaveBeenCalledWith('a');

    const touch = (name, pageY) =>
      fireEvent(screen.getByTestId('drawn-map'), name, { nativeEvent: { pageX: 100, pageY } });
    touch('responderGrant', 100);
    touch('responderMove', 200);
    touch('responderRelease', 200);
    // With no streets it starts at district zoom, where 100 points are 1.19 km.
    expect(onCentreChange.mock.calls).toEqual([[{ lat: expect.closeTo(51.5107, 4), lng: 0 }]]);
  });
}
