import { randomUUID } from 'node:crypto';
import { personalIdNumberSchema } from '@brf/contract/values/personal-id-number';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { loadTemplate, sendPage } from '../../src/infrastructure/http/pages.ts';
import {
  IDENTITY_CALLBACK_PATH,
  type IdentityChecks,
  type IdentityProvider,
  type IdentityRequest,
} from '../../src/integrations/identity-provider/identity-provider.ts';
import { FakeService } from './fake-service.ts';

const PAGE_PATH = '/fake-bank-id';
const renderPage = loadTemplate(new URL('fake-identity-page.eta', import.meta.url));

const querySchema = z.object({
  state: z.string(),
  personalIdNumber: z.string().default(''),
  outcome: z.enum(['bankId', 'otherMethod', 'cancel']).optional(),
});

export class FakeIdentityProvider extends FakeService<IdentityRequest> implements IdentityProvider {
  readonly #publicUrl: string;
  readonly #resultsByCode = new Map<string, z.infer<typeof querySchema>>();

  constructor(publicUrl: string) {
    super();
    this.#publicUrl = publicUrl;
  }

  async createAuthorisationUrl(request: IdentityRequest): Promise<string> {
    await this.applyBehaviour();
    this.requests.push(request);
    return `${this.#publicUrl}${PAGE_PATH}?state=${request.state}`;
  }

  async getPersonalIdNumber(callbackUrl: URL, checks: IdentityChecks): Promise<string | null> {
    await this.applyBehaviour();
    const code = callbackUrl.searchParams.get('code') ?? '';
    const result = this.#resultsByCode.get(code);
    this.#resultsByCode.delete(code);
    const isMatch = this.requests.some(
      ({ state, nonce, codeVerifier }) =>
        state === result?.state &&
        state === checks.state &&
        nonce === checks.nonce &&
        codeVerifier === checks.codeVerifier,
    );
    return isMatch && result?.outcome === 'bankId'
      ? (personalIdNumberSchema.safeParse(result.personalIdNumber).data ?? null)
      : null;
  }

  registerPages(app: FastifyInstance): void {
    app.get(PAGE_PATH, (request, reply) => {
      const query = querySchema.parse(request.query);
      if (query.outcome === undefined) {
        return sendPage(reply, {
          language: 'en',
          title: 'Fake BankID',
          bodyHtml: renderPage(query),
        });
      }
      const code = randomUUID();
      this.#resultsByCode.set(code, query);
      return reply.redirect(
        `${this.#publicUrl}${IDENTITY_CALLBACK_PATH}?state=${query.state}&code=${code}`,
      );
    });
  }
}
