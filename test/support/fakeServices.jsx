import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

export const API_URL = 'https://api.example.com';

const createAsyncMock = (value) => jest.fn(async () => value);
const createSubscribeMock = () => jest.fn(() => () => {});

/** Drive it with `fireEvent(screen.getByTestId('map'), 'press', { lat, lng })`. */
function FakeMapView({ ref, markers = [], onMarkerPress, ...props }) {
  useImperativeHandle(ref, () => ({ moveToRegion: () => {} }));
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, accessibilityLabel, view }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onMarkerPress?.(id)}
        >
          {view}
        </Pressable>
      ))}
    </View>
  );
}

/** Drive it with `fireEvent(screen.getByTestId('web-page'), 'return', url)`. */
function FakeWebPageView(props) {
  return <View testID="web-page" {...props} />;
}

/** Returns every device service as Jest mocks. `overrides` replaces single members of a service. */
export function createFakeServices({ overrides = {}, isOnline = true } = {}) {
  const services = {
    browser: {
      openPage: createAsyncMock(),
      openFlow: createAsyncMock(),
    },
    clipboard: { copyText: createAsyncMock() },
    config: { apiUrl: API_URL, version: '1.0.0' },
    documents: { pickDocument: createAsyncMock(null) },
    haptics: {
      notifySuccess: createAsyncMock(),
      notifyError: createAsyncMock(),
      selectionChanged: createAsyncMock(),
    },
    links: { openUrl: createAsyncMock(), openSettings: createAsyncMock() },
    location: {
      getPermissionStatus: createAsyncMock('undetermined'),
      requestPermission: createAsyncMock('granted'),
      getPosition: createAsyncMock({ lat: 45.68, lng: -111.04 }),
    },
    map: { isAvailable: true, MapView: FakeMapView },
    network: {
      subscribe(listener) {
        listener(isOnline);
        return () => {};
      },
    },
    photos: { pickPhotos: createAsyncMock([]) },
    push: {
      getPermissionStatus: createAsyncMock('undetermined'),
      requestPermission: createAsyncMock('granted'),
      getDeviceToken: createAsyncMock({ platform: 'ios', token: 'device-token' }),
      unregister: createAsyncMock(),
      subscribeToTaps: createSubscribeMock(),
      subscribeToMessages: createSubscribeMock(),
    },
    secureStore: {
      getItem: createAsyncMock(null),
      setItem: createAsyncMock(),
      removeItem: createAsyncMock(),
    },
    share: { shareText: createAsyncMock(), shareFile: createAsyncMock() },
    WebPageView: FakeWebPageView,
  };
  for (const [name, members] of Object.entries(overrides)) {
    Object.assign(services[name], members);
  }
  return services;
}
