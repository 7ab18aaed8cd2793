import type { Access } from '@brf/contract/protocol/access';
import type { Endpoint, EndpointInput } from '@brf/contract/protocol/endpoint';
import type { ModuleName } from '@brf/contract/protocol/module-names';
import type { TestResident } from '../factories/members.ts';

interface Expectation<E extends Endpoint> {
  /** Restated here, so that a mistake in the contract fails a test. */
  access: Access;
  module?: ModuleName;
  /**
   * Creates a record that belongs to `owner`, an admin with a household, and returns input that
   * refers to it. Required if the input has an id.
   */
  createInput?: (owner: TestResident) => Promise<EndpointInput<E>>;
  /** The record is also inaccessible to a resident of another household in the same association. */
  isPrivate?: boolean;
  /** Gives a caller what the endpoint requires besides a role. */
  prepareCaller?: (caller: TestResident) => Promise<unknown>;
}

export type AuthorisationCase = Expectation<Endpoint> & { endpoint: Endpoint; title: string };

export function defineCase<E extends Endpoint>(
  endpoint: E,
  expectation: Expectation<E>,
): AuthorisationCase {
  return { ...expectation, endpoint, title: `${endpoint.method} ${endpoint.path}` };
}
