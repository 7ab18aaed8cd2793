import { APP_URL_PREFIX } from '@brf/contract/protocol/links';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../../dependencies.ts';
import { sendReturnPage } from '../../infrastructure/http/return-page.ts';

const RETURN_PATH = '/return-to-app';

export function getReturnUrl({ publicUrl }: Dependencies): string {
  return `${publicUrl}${RETURN_PATH}`;
}

/** The return URL of the provider's pages. A request to it does not indicate the payment status, so it shows none. */
export function registerReturnPage(app: FastifyInstance): void {
  app.get(RETURN_PATH, (request, reply) => sendReturnPage(request, reply, APP_URL_PREFIX));
}
