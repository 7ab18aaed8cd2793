import { BANK_ID_URL_PREFIX } from '@brf/contract/core/bank-id';
import { personalIdNumberSchema } from '@brf/contract/values/personal-id-number';
import * as oidc from 'openid-client';
import { z } from 'zod';
import {
  IDENTITY_CALLBACK_PATH,
  type IdentityChecks,
  type IdentityProvider,
  type IdentityRequest,
} from './identity-provider.ts';

export const brokerNameSchema = z.enum(['idura', 'signicat']);

interface Broker {
  scope: string;
  getParameters: (platform: IdentityRequest['platform']) => Record<string, string>;
  /** A requested `acr_values` is only a preference, so the result's method must be checked. */
  method: { claim: string; value: string };
  numberClaim: string;
  needsUserInfo: boolean;
}

/** It differs from `BANK_ID_RESULT_URL`, because Android ends the browser session at any link that starts with that. */
const RESUME_URL = `${BANK_ID_URL_PREFIX}resume`;

const BROKERS: Record<z.infer<typeof brokerNameSchema>, Broker> = {
  idura: {
    scope: 'openid',
    getParameters: (platform) => ({
      acr_values: 'urn:grn:authn:se:bankid:same-device',
      login_hint: `appswitch:${platform} appswitch:resumeUrl:${RESUME_URL}`,
    }),
    method: { claim: 'identityscheme', value: 'sebankid' },
    numberClaim: 'ssn',
    needsUserInfo: false,
  },
  signicat: {
    scope: 'openid profile nin',
    getParameters: () => ({ acr_values: 'idp:sbid' }),
    method: { claim: 'idp', value: 'sbid' },
    numberClaim: 'nin',
    needsUserInfo: true,
  },
};

interface OidcOptions {
  brokerName: z.infer<typeof brokerNameSchema>;
  issuerUrl: string;
  clientId: string;
  clientSecret: string;
  publicUrl: string;
  timeoutSeconds?: number;
}

/** False for a failure of the broker or the network, after which another attempt can succeed. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof oidc.AuthorizationResponseError ||
    (error instanceof oidc.ResponseBodyError && error.error === 'invalid_grant') ||
    (error instanceof oidc.ClientError &&
      ['OAUTH_INVALID_RESPONSE', 'OAUTH_JWT_CLAIM_COMPARISON_FAILED'].includes(error.code ?? ''))
  );
}

export function createOidcIdentityProvider({
  brokerName,
  issuerUrl,
  clientId,
  clientSecret,
  publicUrl,
  timeoutSeconds = 6,
}: OidcOptions): IdentityProvider {
  const broker = BROKERS[brokerName];
  const issuer = new URL(issuerUrl);
  let configuration: oidc.Configuration | undefined;

  // Discovery waits for the first use, so that the server starts while the broker is down.
  async function getConfiguration(): Promise<oidc.Configuration> {
    configuration ??= await oidc.discovery(issuer, clientId, clientSecret, undefined, {
      timeout: timeoutSeconds,
      execute: issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
    });
    return configuration;
  }

  async function fetchClaims(
    callbackUrl: URL,
    checks: IdentityChecks,
  ): Promise<Record<string, unknown>> {
    const client = await getConfiguration();
    const tokens = await oidc.authorizationCodeGrant(client, callbackUrl, {
      pkceCodeVerifier: checks.codeVerifier,
      expectedState: checks.state,
      expectedNonce: checks.nonce,
    });
    const claims = tokens.claims();
    const userInfo =
      claims && broker.needsUserInfo
        ? await oidc.fetchUserInfo(client, tokens.access_token, claims.sub)
        : {};
    return { ...userInfo, ...claims };
  }

  return {
    async createAuthorisationUrl({ state, nonce, codeVerifier, platform }) {
      return oidc.buildAuthorizationUrl(await getConfiguration(), {
        ...broker.getParameters(platform),
        redirect_uri: publicUrl + IDENTITY_CALLBACK_PATH,
        scope: broker.scope,
        // The broker's own session must not replace an identification.
        prompt: 'login',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async getPersonalIdNumber(callbackUrl, checks) {
      try {
        const claims = await fetchClaims(callbackUrl, checks);
        const number = personalIdNumberSchema.safeParse(claims[broker.numberClaim]).data ?? null;
        return claims[broker.method.claim] === broker.method.value ? number : null;
      } catch (error) {
        if (isRefusal(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
