import { browser } from './browser';
import { clipboard } from './clipboard';
import { config } from './config';
import { documents } from './documents';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import MapView from './MapView';
import { network } from './network';
import { photos } from './photos';
import { push } from './push';
import { secureStore } from './secureStore';
import { share } from './share';
import WebPageView from './WebPageView';

/** The phone's services. Screens read them with `useServices()`. */
export const deviceServices = {
  browser,
  clipboard,
  config,
  documents,
  haptics,
  links,
  location,
  // Without a Maps key the native view crashes, so check `isAvailable` before rendering it.
  map: { isAvailable: config.hasMapsKey, MapView },
  network,
  photos,
  push,
  secureStore,
  share,
  WebPageView,
};
