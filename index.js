import { registerApp } from './App';
import { deviceServices } from './src/platform';

registerApp(deviceServices);
