import { randomUUID } from 'node:crypto';
import {
  listNotificationsEndpoint,
  registerPushTokenEndpoint,
  setNotificationPreferenceEndpoint,
  type NotificationCategory,
} from '@brf/contract/core/notifications';
import type { Push } from '../../src/integrations/push/push-sender.ts';
import { listFakeRequests, runJobs } from '../clients/control-client.ts';
import type { TestUser } from './members.ts';

/** Returns the first page of the inbox, newest first. */
export async function listTestNotifications(member: Pick<TestUser, 'apiClient'>) {
  const { items } = await member.apiClient.callEndpoint(listNotificationsEndpoint, {});
  return items;
}

export async function setTestPreference(
  member: TestUser,
  category: NotificationCategory,
  isEnabled: boolean,
) {
  await member.apiClient.callEndpoint(setNotificationPreferenceEndpoint, { category, isEnabled });
}

export async function registerTestPushToken(
  user: TestUser,
  pushToken = `ExponentPushToken[${randomUUID()}]`,
) {
  await user.apiClient.callEndpoint(registerPushTokenEndpoint, { pushToken });
  return pushToken;
}

/** Runs the due jobs, then returns the pushes that were sent to `pushToken`. */
export async function deliverTestPushes(pushToken: string) {
  await runJobs();
  const pushes = await listFakeRequests<Push>('pushSender');
  return pushes.filter((push) => push.pushToken === pushToken);
}

export async function listTestNotificationTitles(member: TestUser) {
  const notifications = await listTestNotifications(member);
  return notifications.map(({ title }) => title);
}
