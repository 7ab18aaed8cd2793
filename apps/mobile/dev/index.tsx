import { registerRootComponent } from 'expo';
import { App } from '../src/shell/app.tsx';
import { browserDeviceServices } from './browser-device-services.tsx';
import { followServerClock } from './follow-server-clock.ts';

// The browser tests serve the preview from the server's own origin.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || location.origin;

void followServerClock(serverUrl).then(() =>
  registerRootComponent(() => <App serverUrl={serverUrl} deviceServices={browserDeviceServices} />),
);
