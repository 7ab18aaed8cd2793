/** Awaits concurrent requests and counts the results by error code, with `OK` for success. */
export async function countResults(requests: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(requests)) {
    const code = result.status === 'fulfilled' ? 'OK' : result.reason.code;
    counts[code] = (counts[code] ?? 0) + 1;
  }
  return counts;
}
