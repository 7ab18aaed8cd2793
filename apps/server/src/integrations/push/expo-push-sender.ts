import type { PushSender } from './push-sender.ts';

export function createExpoPushSender(_options: { accessToken: string | undefined }): PushSender {
  return {};
}
