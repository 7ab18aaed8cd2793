/** The prefix of a URL that opens the app. It matches `scheme` in the app configuration. */
export const APP_URL_PREFIX = 'minbrf://';
