import { useState } from 'react';
import { useDeviceServices } from '../device/device-services.ts';

/** The id of a record to create. It stays the same across retries, so a repeated request creates nothing. */
export function useRecordId(): [id: string, renewId: () => void] {
  const { system } = useDeviceServices();
  const [id, setId] = useState(system.createUuid);
  return [id, () => setId(system.createUuid())];
}
