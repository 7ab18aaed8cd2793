import { getSessionEndpoint } from '@brf/contract/core/accounts';
import type { Change } from '@brf/contract/protocol/changes';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../device/device-services.ts';
import { useApiClient, useSocket } from './api-context.tsx';
import { getQueryKey, refetchChanges, refetchQueries } from './queries.ts';
import { replaceRecordCopies, subscribeToResponses } from './record-copies.ts';
import { deleteAttachmentsWithRecords } from './stored-attachments.ts';

const RECONNECT_DELAY_MS = 1000;

export function useChangeListener(onChange: (change: Change) => void): void {
  const socket = useSocket();
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const forwardChange = (change: Change): void => handleChange(change);
    socket.on('change', forwardChange);
    return () => void socket.off('change', forwardChange);
  }, [socket]);
}

/** Keeps the socket open while the app is in the foreground, and refetches what has changed. */
export function useLiveUpdates(): void {
  const socket = useSocket();
  const queryClient = useQueryClient();
  const apiClient = useApiClient();
  const { files } = useDeviceServices();
  useChangeListener(
    (change) =>
      void (change.recordId !== undefined || change.affectsAllRecords
        ? replaceRecordCopies(queryClient, apiClient, change)
        : refetchChanges(queryClient, [change])),
  );
  useEffect(() => subscribeToResponses(queryClient.getQueryCache()), [queryClient]);
  useEffect(() => deleteAttachmentsWithRecords(queryClient, files), [queryClient, files]);

  useEffect(() => {
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function refetchEverything(): void {
      void refetchQueries(queryClient, { predicate: ({ meta }) => meta !== undefined });
    }

    function handleConnectionLoss(reason: unknown): void {
      if (reason === 'io client disconnect') {
        return;
      }
      // The result shows whether the server is unreachable, or the session or its access has changed.
      void queryClient.invalidateQueries(
        { queryKey: getQueryKey(getSessionEndpoint) },
        { cancelRefetch: false },
      );
      // socket.io does not reconnect by itself after the server has closed or refused the socket.
      if (!socket.active) {
        reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
      }
    }

    function closeSocket(): void {
      clearTimeout(reconnectTimer);
      socket.disconnect();
    }

    socket.on('connect', refetchEverything).on('resync', refetchEverything);
    socket.on('disconnect', handleConnectionLoss).on('connect_error', handleConnectionLoss);
    socket.connect();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        closeSocket();
      } else if (state === 'active' && !socket.active) {
        socket.connect();
      }
    });
    return () => {
      appStateSubscription.remove();
      socket.off('connect').off('resync').off('disconnect').off('connect_error');
      closeSocket();
    };
  }, [socket, queryClient]);
}
