export type Topic =
  | 'accounting'
  | 'apartments'
  | 'applications'
  | 'approved-devices'
  | 'billing'
  | 'bookings'
  | 'comments'
  | 'computerTransfers'
  | 'consumption'
  | 'contacts'
  | 'contentReports'
  | 'deliveries'
  | 'documents'
  | 'duties'
  | 'events'
  | 'faults'
  | 'fees'
  | 'grocery-orders'
  | 'grocery-windows'
  | 'guest-accesses'
  | 'gym'
  | 'inspections'
  | 'invites'
  | 'leaderboard'
  | 'listingRequests'
  | 'listingThreads'
  | 'listings'
  | 'locks'
  | 'meetings'
  | 'meetingVotes'
  | 'members'
  | 'messages'
  | 'news'
  | 'noiseNotices'
  | 'notificationPreferences'
  | 'notifications'
  | 'payees'
  | 'post'
  | 'posts'
  | 'registers'
  | 'resources'
  | 'sales'
  | 'service-orders'
  | 'session'
  | 'slots'
  | 'spaces'
  | 'suppliers'
  | 'tariffs'
  | 'userBlocks';

/**
 * A live update. It carries no content: the app refetches the endpoints that list `topic`.
 * With `id`, it refetches only the requests whose input contains that id.
 */
export interface Change {
  topic: Topic;
  id?: string;
  /** A record whose content was corrected or removed. The app replaces or drops every cached copy of it. */
  recordId?: string;
  /** Like `recordId`, for every record of the topic. */
  affectsAllRecords?: boolean;
}

export interface ServerEvents {
  change: (change: Change) => void;
  /** The server may have missed changes, so the app refetches everything. */
  resync: () => void;
}
