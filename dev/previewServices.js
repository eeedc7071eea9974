import { version } from '../package.json';
import { fakeDocuments } from './fakes/fakeDocuments';
import { fakeLocation } from './fakes/fakeLocation';
import FakeMapView from './fakes/FakeMapView';
import { fakePhotos } from './fakes/fakePhotos';
import { fakePush } from './fakes/fakePush';
import { fakeBrowser, fakeClipboard, fakeLinks, fakeShare } from './fakes/fakeSystemDialogs';
import FakeWebPageView from './fakes/FakeWebPageView';
import { getDevApiUrl } from './getDevApiUrl';
import { patchReactNativeWeb } from './patchReactNativeWeb';

patchReactNativeWeb();

// Playwright sets these keys: each worker has its own API server.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? getDevApiUrl(window.location.hostname);
const isMapAvailable = localStorage.getItem('preview.isMapAvailable') !== 'false';

const fakeNetwork = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    notifyListener();
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

const fakeSecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const fakeHaptics = {
  notifySuccess: async () => {},
  notifyError: async () => {},
  selectionChanged: async () => {},
};

/** The browser preview's replacement for each service in `src/platform/index.js`. */
export const services = {
  browser: fakeBrowser,
  clipboard: fakeClipboard,
  config: { apiUrl, hasMapsKey: isMapAvailable, version },
  documents: fakeDocuments,
  haptics: fakeHaptics,
  links: fakeLinks,
  location: fakeLocation,
  map: { isAvailable: isMapAvailable, MapView: FakeMapView },
  network: fakeNetwork,
  photos: fakePhotos,
  push: fakePush,
  secureStore: fakeSecureStore,
  share: fakeShare,
  WebPageView: FakeWebPageView,
};
