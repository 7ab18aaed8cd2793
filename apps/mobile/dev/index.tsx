import { registerRootComponent } from 'expo';
import { App } from '../src/shell/app.tsx';
import { browserDeviceServices } from './browser-device-services.tsx';

// The browser tests serve the preview from the server's own origin.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || location.origin;

registerRootComponent(() => <App serverUrl={serverUrl} deviceServices={browserDeviceServices} />);
