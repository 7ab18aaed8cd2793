import type { Access } from '@brf/contract/protocol/access';
import type { ReactNode } from 'react';
import { useHasAccess } from './session-context.ts';

/** Renders `children` only for a member who has `access`. */
export function RequiresAccess({
  access,
  children,
}: {
  access: Access;
  children: ReactNode;
}): ReactNode {
  return useHasAccess(access) ? children : null;
}
