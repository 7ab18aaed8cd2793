import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import { useDeviceServices } from '../device/device-services.ts';
import { useAccountStorage } from './account-storage.ts';
import { useMembership } from './session-context.ts';

interface StoredValue<Value> {
  /** Undefined while loading, and null if nothing is stored. */
  value: Value | null | undefined;
  storeValue: (value: Value | null) => Promise<void>;
}

/** A value on the phone, such as a draft. It belongs to the membership and survives a restart. */
export function useStoredValue<Value>(name: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const storage = useAccountStorage(useDeviceServices().keyValueStorage);
  const queryClient = useQueryClient();
  const key = `${name}:${useMembership().id}`;
  const { data } = useQuery({
    queryKey: [key],
    queryFn: async () =>
      schema.safeParse(JSON.parse((await storage.getItem(key)) ?? 'null')).data ?? null,
    staleTime: 'static',
  });
  const storeValue = useCallback(
    (value: Value | null) => {
      queryClient.setQueryData([key], value);
      return storage.setItem(key, JSON.stringify(value));
    },
    [key, queryClient, storage],
  );
  return { value: data, storeValue };
}
