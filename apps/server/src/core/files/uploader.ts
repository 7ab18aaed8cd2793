import type { MemberActor } from '../../infrastructure/http/actor.ts';

/** Someone without an account, on a page behind an e-mailed link. An association's visitors share their limits. */
interface PageVisitor {
  associationId: string;
  membershipId: null;
}

export type Uploader = MemberActor | PageVisitor;
