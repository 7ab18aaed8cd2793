const DAY_MS = 24 * 60 * 60 * 1000;
const SystemDate = Date;

/** Returns null if the server is unreachable. Rounding to whole days removes the latency. */
async function fetchOffsetMs(serverUrl: string): Promise<number | null> {
  try {
    const response = await fetch(`${serverUrl}/development/time`);
    const { timeMs }: { timeMs: number } = await response.json();
    return Math.round((timeMs - SystemDate.now()) / DAY_MS) * DAY_MS;
  } catch {
    return null;
  }
}

function shiftGlobalDate(offsetMs: number): void {
  const getNowMs = (): number => SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, values) =>
      Reflect.construct(target, values.length === 0 ? [getNowMs()] : values),
    get: (target, key) => (key === 'now' ? getNowMs : Reflect.get(target, key)),
  });
}

async function reloadIfAdvanced(serverUrl: string, offsetMs: number): Promise<void> {
  const currentOffsetMs = await fetchOffsetMs(serverUrl);
  if (currentOffsetMs !== null && currentOffsetMs !== offsetMs) {
    location.reload();
  }
}

/** Gives the tab the development server's date, and reloads it on focus if that has advanced. */
export async function followServerClock(serverUrl: string): Promise<void> {
  const offsetMs = (await fetchOffsetMs(serverUrl)) ?? 0;
  if (offsetMs !== 0) {
    shiftGlobalDate(offsetMs);
  }
  addEventListener('focus', () => void reloadIfAdvanced(serverUrl, offsetMs));
}
