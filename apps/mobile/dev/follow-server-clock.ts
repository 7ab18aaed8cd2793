/** A smaller difference between two offsets is latency. */
const TOLERANCE_MS = 60_000;
const SystemDate = Date;

/** Returns null if the server is unreachable. */
async function fetchOffsetMs(serverUrl: string): Promise<number | null> {
  try {
    const response = await fetch(`${serverUrl}/development/time`);
    const { timeMs }: { timeMs: number } = await response.json();
    return timeMs - SystemDate.now();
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
  if (currentOffsetMs !== null && Math.abs(currentOffsetMs - offsetMs) > TOLERANCE_MS) {
    location.reload();
  }
}

/** Gives the tab the development server's date, and reloads it on focus if that has advanced. */
export async function followServerClock(serverUrl: string): Promise<void> {
  const offsetMs = (await fetchOffsetMs(serverUrl)) ?? 0;
  if (offsetMs > TOLERANCE_MS) {
    shiftGlobalDate(offsetMs);
  }
  addEventListener('focus', () => void reloadIfAdvanced(serverUrl, offsetMs));
}
