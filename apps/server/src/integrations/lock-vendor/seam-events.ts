import type { SeamEvent } from '@seamapi/http';
import type { TurnEvent, VendorEvent } from './lock-vendor.ts';

const TURN_METHODS: Partial<Record<string, TurnEvent['method']>> = {
  manual: 'manual',
  keycode: 'keypad',
  automatic: 'automatic',
};

/** `level` is from 0 to 1. */
export function convertBatteryLevel(level: number): number {
  return Math.min(100, Math.max(0, Math.round(level * 100)));
}

export function convertSeamEvent(event: SeamEvent): VendorEvent | null {
  if (!('device_id' in event) || typeof event.device_id !== 'string') {
    return null;
  }
  const fields = {
    id: event.event_id,
    lockId: event.device_id,
    occurredAt: new Date(event.occurred_at),
  };
  if (event.event_type === 'lock.locked' || event.event_type === 'lock.unlocked') {
    return {
      ...fields,
      subject: 'turn',
      action: event.event_type === 'lock.locked' ? 'lock' : 'unlock',
      method: event.action_attempt_id ? 'command' : (TURN_METHODS[event.method] ?? 'other'),
      keypadCodeId: event.access_code_id ?? null,
    };
  }
  if (
    event.event_type === 'device.low_battery' ||
    event.event_type === 'device.battery_status_changed'
  ) {
    return {
      ...fields,
      subject: 'battery',
      batteryPercent: convertBatteryLevel(event.battery_level),
    };
  }
  return event.event_type.startsWith('access_code.') ? { ...fields, subject: 'keypadCode' } : null;
}
