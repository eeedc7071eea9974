import { Platform } from 'react-native';

import { registerApp } from '../App';

// `require` evaluates only the chosen module: react-native-maps throws on import in a browser.
const { services } =
  Platform.OS === 'web' ? require('./previewServices') : require('./phoneServices');

registerApp(services);
