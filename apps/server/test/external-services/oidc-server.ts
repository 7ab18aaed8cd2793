import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { Provider } from 'oidc-provider';
import { IDENTITY_CALLBACK_PATH } from '../../src/integrations/identity-provider/identity-provider.ts';
import type { TestIdentity } from '../factories/bank-id.ts';
import { findFreePort } from '../server/find-free-port.ts';

export const OIDC_CLIENT = {
  clientId: 'app',
  clientSecret: 'secret',
  publicUrl: 'https://brf.example.com',
};

/** Runs a certified OpenID provider whose claims have the names that Idura and Signicat document. */
export async function startOidcServer() {
  const state = {
    behaviour: { delayMs: 0, isFailing: false },
    identity: { personalIdNumber: '' } as TestIdentity,
  };
  const server = createServer();
  const issuerUrl = `http://127.0.0.1:${await findFreePort()}`;
  const provider = new Provider(issuerUrl, {
    clients: [
      {
        client_id: OIDC_CLIENT.clientId,
        client_secret: OIDC_CLIENT.clientSecret,
        redirect_uris: [OIDC_CLIENT.publicUrl + IDENTITY_CALLBACK_PATH],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { openid: ['sub', 'identityscheme', 'ssn', 'idp'], nin: ['nin'] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, accountId) => ({
      accountId,
      claims(use) {
        const { personalIdNumber, outcome = 'bankId' } = state.identity;
        const method =
          outcome === 'bankId'
            ? { identityscheme: 'sebankid', idp: 'sbid' }
            : { identityscheme: 'frejaid', idp: 'freja' };
        return {
          sub: accountId,
          ...method,
          ssn: personalIdNumber,
          ...(use === 'userinfo' && { nin: personalIdNumber }),
        };
      },
    }),
  });

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    await sleep(state.behaviour.delayMs);
    if (state.behaviour.isFailing) {
      response.writeHead(503).end();
    } else if (!request.url?.startsWith('/interaction/')) {
      await provider.callback()(request, response);
    } else if (state.identity.outcome === 'cancel') {
      await provider.interactionFinished(request, response, { error: 'access_denied' });
    } else {
      const grant = new provider.Grant({ accountId: 'user', clientId: OIDC_CLIENT.clientId });
      grant.addOIDCScope('openid profile nin');
      await provider.interactionFinished(request, response, {
        login: { accountId: 'user' },
        consent: { grantId: await grant.save() },
      });
    }
  }
  server.on('request', (request, response) => void handleRequest(request, response));
  await once(server.listen(Number(new URL(issuerUrl).port), '127.0.0.1'), 'listening');

  /** Follows the provider's redirects as a browser does, and returns the callback URL without requesting it. */
  async function submitIdentity(authorisationUrl: string, identity: TestIdentity) {
    state.identity = identity;
    const cookies: string[] = [];
    let url = new URL(authorisationUrl);
    while (url.origin === issuerUrl) {
      const response = await fetch(url, {
        redirect: 'manual',
        headers: { cookie: cookies.join('; ') },
      });
      cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
      url = new URL(response.headers.get('location') ?? `error:${response.status}`, issuerUrl);
    }
    return url;
  }

  function stopServer() {
    server.closeAllConnections();
    server.close();
  }

  return { issuerUrl, state, submitIdentity, stopServer };
}
