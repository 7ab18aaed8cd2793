import type { ServerEvents } from '@brf/contract/protocol/changes';
import { createContext, use, useState, type ReactNode } from 'react';
import { io, type Socket } from 'socket.io-client';
import { useDeviceServices } from '../device/device-services.ts';
import { useRequiredContext } from '../use-required-context.ts';
import { ApiClient } from './api-client.ts';

interface Connection {
  apiClient: ApiClient;
  socket: Socket<ServerEvents>;
}

const ConnectionContext = createContext<Connection | null>(null);
const IsOfflineContext = createContext(false);
/** The function to call when the server refuses the app's version. */
export const UpdateRequiredContext = createContext<(() => void) | null>(null);

interface ApiProviderProps {
  serverUrl: string;
  token: string | null;
  onUnauthenticated: () => void;
  children: ReactNode;
}

/** Reads its props once. Give it a `key` that changes with the token. */
export function ApiProvider({
  serverUrl,
  token,
  onUnauthenticated,
  children,
}: ApiProviderProps): ReactNode {
  const { files, release } = useDeviceServices();
  const onUpdateRequired = useRequiredContext(UpdateRequiredContext, 'UpdateRequiredContext');
  const [isReachable, setIsReachable] = useState(true);
  const [connection] = useState<Connection>(() => ({
    apiClient: new ApiClient({
      serverUrl,
      token,
      files,
      onReachabilityChange: setIsReachable,
      onUnauthenticated,
      versionCheck: { appVersion: release.appVersion, onUpdateRequired },
    }),
    socket: io(serverUrl, {
      transports: ['websocket'],
      auth: { token },
      autoConnect: false,
      forceNew: true,
    }),
  }));
  return (
    <ConnectionContext value={connection}>
      <IsOfflineContext value={!isReachable}>{children}</IsOfflineContext>
    </ConnectionContext>
  );
}

export function useApiClient(): ApiClient {
  return useRequiredContext(ConnectionContext, 'ConnectionContext').apiClient;
}

export function useSocket(): Socket<ServerEvents> {
  return useRequiredContext(ConnectionContext, 'ConnectionContext').socket;
}

/** True if the latest request received no response. */
export function useIsOffline(): boolean {
  return use(IsOfflineContext);
}
