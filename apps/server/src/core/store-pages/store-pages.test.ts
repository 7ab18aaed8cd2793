import { expect, test } from 'vitest';
import { testServerUrls } from '../../../test/clients/control-client.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

const fingerprint = Array.from({ length: 32 }, () => 'AB').join(':');
await setUpTestServer({
  publishedApps: {
    appleAppId: 'ABCDE12345.se.minbrf.app',
    appStoreUrl: 'https://apps.apple.com/app/id1',
    androidPackage: 'se.minbrf.app',
    androidFingerprints: [fingerprint],
  },
});

function fetchPath(path: string) {
  return fetch(testServerUrls.serverUrl + path, { headers: { 'accept-language': 'en' } });
}

test("Apple's association file covers only invite links", async () => {
  expect(await (await fetchPath('/.well-known/apple-app-site-association')).json()).toEqual({
    applinks: {
      details: [{ appIDs: ['ABCDE12345.se.minbrf.app'], components: [{ '/': '/join/*' }] }],
    },
  });
});

test("Android's association file names the package and its certificate", async () => {
  expect(await (await fetchPath('/.well-known/assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'se.minbrf.app', sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

test.each([
  ['/privacy', 'Who is responsible'],
  ['/terms', 'What you post'],
  ['/join/ABCD-EFGH-JKMN', 'https://apps.apple.com/app/id1'],
  ['/join/ABCD-EFGH-JKMN', 'play.google.com/store/apps/details?id=se.minbrf.app'],
])('%s has "%s" without a session', async (path, text) => {
  expect(await (await fetchPath(path)).text()).toContain(text);
});
