import type { ReactNode } from 'react';

export function InboxButton(_props: { unreadCount: number }): ReactNode {
  return null;
}
