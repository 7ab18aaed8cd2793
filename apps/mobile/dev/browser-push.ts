import type { Push } from '../src/device/push.ts';

export const browserPush: Push = {};
