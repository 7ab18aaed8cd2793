// Runs on the wall tablet. The server renders every view. The page never navigates, so an outage
// cannot replace it with the browser's error page.

const POLL_INTERVAL_MS = 5000;
const IDLE_TIMEOUT_MS = 30_000;
const REQUEST_TIMEOUT_MS = 10_000;
const TOKEN_KEY = 'wall-screen-token';

const main = document.querySelector('main');
const offlineNotice = document.querySelector('#offline');

let shownHtml = '';
/** The last week that was shown without a session. It replaces a household's view also during an outage. */
let publicHtml = '';
let latestRequestId = 0;
let isActionPending = false;
let idleTimerId;
let activeInput = null;

function getViewData() {
  return main.firstElementChild?.dataset ?? { poll: '' };
}

function showHtml(html) {
  shownHtml = html;
  main.innerHTML = html;
  main.querySelector('input:invalid')?.focus();
}

async function fetchView(query, sessionToken) {
  const body = new URLSearchParams(query);
  body.set('action', body.get('action') ?? 'showWeek');
  const screenToken = localStorage.getItem(TOKEN_KEY);
  if (screenToken) {
    body.set('screenToken', screenToken);
  }
  if (sessionToken) {
    body.set('sessionToken', sessionToken);
  }
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(location.pathname, { method: 'POST', body, signal });
  if (!response.ok) {
    throw new Error(`The server answered with status ${response.status}`);
  }
  const view = await response.json();
  if (view.screenToken === undefined) {
    return view.html;
  }
  localStorage.setItem(TOKEN_KEY, view.screenToken);
  return fetchView('', undefined);
}

/** Shows the response to `query`, unless a later request has started. */
async function loadView(query, { isPoll = false, sessionToken = getViewData().sessionToken } = {}) {
  latestRequestId += 1;
  const requestId = latestRequestId;
  isActionPending = !isPoll;
  const html = await fetchView(query, sessionToken).catch(() => null);
  offlineNotice.hidden = html !== null;
  if (requestId !== latestRequestId) {
    return;
  }
  isActionPending = false;
  // Replacing an unchanged view would drop a tap that has begun.
  if (html !== null && (!isPoll || html !== shownHtml)) {
    showHtml(html);
  }
  if (html !== null && 'poll' in getViewData() && !getViewData().sessionToken) {
    publicHtml = html;
  }
}

function signOut() {
  const { sessionToken } = getViewData();
  showHtml(publicHtml);
  void loadView('action=signOut', { sessionToken });
}

function restartIdleTimer() {
  clearTimeout(idleTimerId);
  idleTimerId = setTimeout(() => {
    if (!('isPairing' in getViewData())) {
      signOut();
    }
  }, IDLE_TIMEOUT_MS);
}

async function pollView() {
  const { poll } = getViewData();
  if (poll !== undefined && !isActionPending) {
    await loadView(poll, { isPoll: true });
  }
  setTimeout(() => void pollView(), POLL_INTERVAL_MS);
}

function pressKey(key) {
  if (key === 'next') {
    const emptyInput = main.querySelector('input:invalid');
    if (emptyInput === null) {
      activeInput.form.requestSubmit();
    } else {
      emptyInput.focus();
    }
    return;
  }
  const { value, maxLength } = activeInput;
  activeInput.value = key === 'erase' ? value.slice(0, -1) : (value + key).slice(0, maxLength);
  activeInput.focus();
}

main.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLInputElement) {
    activeInput = target;
  }
});

main.addEventListener('click', ({ target }) => {
  const { key, query } = target.closest('button')?.dataset ?? {};
  if (key !== undefined) {
    pressKey(key);
  } else if (query === 'action=signOut') {
    signOut();
  } else if (query !== undefined && !isActionPending) {
    void loadView(query);
  }
});

main.addEventListener('submit', (event) => {
  event.preventDefault();
  if (!isActionPending) {
    void loadView(new FormData(event.target));
  }
});

for (const eventName of ['pointerdown', 'keydown', 'input', 'click']) {
  document.addEventListener(eventName, restartIdleTimer);
}
void pollView();
