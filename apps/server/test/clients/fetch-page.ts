/** Follows one redirect with GET, like a browser. The `fetch` of the app's tests follows none. */
export async function fetchPage(url: string, options: RequestInit = {}) {
  const response = await fetch(url, { ...options, redirect: 'manual' });
  const location = response.headers.get('location');
  return location === null
    ? response
    : fetch(new URL(location, url).href, { headers: { 'accept-language': 'en' } });
}
