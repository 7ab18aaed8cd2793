export type Topic =
  'session' | 'apartments' | 'members' | 'invites' | 'news' | 'posts' | 'post' | 'comments';

/**
 * A live update. It carries no content: the app refetches the endpoints that list `topic`.
 * With `id`, it refetches only the requests whose input contains that id.
 */
export interface Change {
  topic: Topic;
  id?: string;
}

export interface ServerEvents {
  change: (change: Change) => void;
  /** The server may have missed changes, so the app refetches everything. */
  resync: () => void;
}
