/** Controls the test file's server over HTTP, so that server, app and browser tests share the factories. */
export const testServerUrls = { serverUrl: '', controlUrl: '', databaseUrl: '' };

export function setTestServerUrls(urls: typeof testServerUrls) {
  Object.assign(testServerUrls, urls);
}

export async function callControlRoute(path: string, body?: object) {
  const response = await fetch(
    `${testServerUrls.controlUrl}${path}`,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  const text = await response.text();
  if (!response.ok) {
    const { message, code, details } = JSON.parse(text);
    throw Object.assign(new Error(`Control route ${path} failed: ${message}`), { code, details });
  }
  return text === '' ? undefined : JSON.parse(text);
}

export async function setServerTime(time: string) {
  await callControlRoute('/time', { time });
}

/** Runs every job that is due, including those that the jobs enqueue. */
export async function runJobs() {
  await callControlRoute('/jobs', {});
}

export async function runScheduledJob({ name }: { name: string }) {
  await callControlRoute('/jobs', { name });
}

export async function setFakeBehaviour(
  fakeName: string,
  behaviour: { delayMs?: number; isFailing?: boolean },
) {
  await callControlRoute(`/fakes/${fakeName}`, behaviour);
}

export function listFakeRequests<Request>(fakeName: string): Promise<Request[]> {
  return callControlRoute(`/fakes/${fakeName}`);
}

export function listMails(email: string): Promise<{ to: string; subject: string; text: string }[]> {
  return callControlRoute('/mails', { email });
}

export async function resetServer(time: string) {
  await callControlRoute('/reset', { time });
}
