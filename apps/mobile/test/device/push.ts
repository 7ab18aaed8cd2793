import { randomUUID } from 'node:crypto';
import type { PushTarget } from '@brf/contract/core/notifications';
import type { Push } from '../../src/device/push.ts';

export class FakePush implements Push {
  readonly pushToken = `ExponentPushToken[${randomUUID()}]`;
  isPermitted = true;
  permissionRequestCount = 0;
  isStopped = false;
  /** The push that starts the app. */
  initialTarget?: PushTarget;
  onTap?: (target: PushTarget) => void;

  hasPermission = async () => this.isPermitted;
  createChannels = async () => {};
  requestPermission = async () => {
    this.permissionRequestCount += 1;
    return this.isPermitted;
  };
  getPushToken = async () => this.pushToken;
  stopPushes = async () => {
    this.isStopped = true;
  };
  subscribeToTaps = (onTap: (target: PushTarget) => void) => {
    this.onTap = onTap;
    if (this.initialTarget !== undefined) {
      onTap(this.initialTarget);
    }
    return () => {};
  };
}
