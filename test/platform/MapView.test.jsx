import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import MapView from '../../src/platform/MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: NativeMapView,
    Circle: (props) => <View testID="circle" {...props} />,
    Marker: View,
    PROVIDER_GOOGLE: 'google',
  };
});

const REGION = { lat: 48, lng: -114, latDelta: 1, lngDelta: 2 };

function renderMap(props) {
  render(<MapView accessibilityLabel="Map" initialRegion={REGION} {...props} />);
  return screen.getByLabelText('Map').props;
}

test('reports a pressed coordinate as lat and lng', () => {
  const onPress = jest.fn();

  renderMap({ onPress }).onPress({ nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('reports a region in the form that it accepts', () => {
  const onRegionChangeComplete = jest.fn();
  const nativeMap = renderMap({ onRegionChangeComplete });

  nativeMap.onRegionChangeComplete(nativeMap.initialRegion, { isGesture: true });

  expect(onRegionChangeComplete).toHaveBeenCalledWith(REGION, { isGesture: true });
});

test('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress, markers: [{ id: 'a', lat: 1, lng: 2, view: <Text>$85</Text> }] });

  fireEvent.press(screen.getByText('$85'));

  expect(onMarkerPress).toHaveBeenCalledWith('a');
});

test('postpones a camera move until the map is ready', () => {
  const ref = createRef();
  const nativeMap = renderMap({ ref });
  act(() => ref.current.moveToRegion(REGION));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  act(() => nativeMap.onMapReady());

  expect(mockAnimateToRegion.mock.calls).toEqual([[nativeMap.initialRegion]]);
});

test('passes the circle radius in meters', () => {
  renderMap({ circle: { lat: 1, lng: 2, radiusKm: 25 } });

  expect(screen.getByTestId('circle')).toHaveProp('radius', 25_000);
});
