// Keeps the list current, so that a withdrawn consent shows without a reload. The remark form is outside the list.

const REFRESH_INTERVAL_MS = 3000;
const REQUEST_TIMEOUT_MS = 8000;

const list = document.querySelector('#list');
const staleWarning = document.querySelector('#stale');

const pageUrl = new URL(location.href);
pageUrl.searchParams.set('windowId', document.querySelector('[data-window-id]').dataset.windowId);

/** The error of a failed action is not in a later response, and must not disappear with it. */
function copyAlerts(newList) {
  for (const alert of list.querySelectorAll('.error[role=alert]')) {
    const visitId = CSS.escape(alert.parentElement.id);
    newList.querySelector(`#${visitId} .actions`)?.before(alert.cloneNode(true));
  }
}

async function fetchList() {
  const response = await fetch(pageUrl, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (response.status === 404) {
    // The link has ended, which the error page explains.
    location.replace(location.pathname);
  }
  if (!response.ok) {
    throw new Error(`The page responded with status ${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), 'text/html').querySelector('#list');
}

async function refreshList() {
  try {
    const newList = await fetchList();
    copyAlerts(newList);
    if (newList.innerHTML !== list.innerHTML) {
      list.replaceChildren(...newList.childNodes);
    }
    staleWarning.hidden = true;
  } catch {
    // The warning also hides how to enter, since a consent may have been withdrawn.
    staleWarning.hidden = false;
  }
}

async function pollList() {
  if (!document.hidden) {
    await refreshList();
  }
  setTimeout(() => void pollList(), REFRESH_INTERVAL_MS);
}

document.addEventListener('visibilitychange', () => void refreshList());
setTimeout(() => void pollList(), REFRESH_INTERVAL_MS);
