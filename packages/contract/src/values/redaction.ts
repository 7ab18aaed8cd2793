const UUID_PATTERN = /\b([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\b/;

// It also matches the credentials in a URL.
const EMAIL_PATTERN = /[^\s<>"(=/@]{1,256}@[\p{L}\d.-]+/gu;

const SECRET_PATTERNS = [
  // A token or an API key. Lower-case identifiers, such as constraint names, are kept.
  /(?=[\w-]{0,64}[A-Z\d])[\w-]{20,}/g,
  // An invite, activation or guest code as it is issued, with or without its dashes.
  /\b[\dA-HJKMNP-TV-Z]{4}(?:[ -]?[\dA-HJKMNP-TV-Z]{4}){2}\b/g,
  // The same in lower case. Ordinary words can have a code's letters, but not its digits or its two dashes.
  /\b(?=(?:[a-z][ -]?){0,11}\d|[a-z]{4}-[a-z]{4}-)[\da-hjkmnp-tv-z]{4}(?:[ -]?[\da-hjkmnp-tv-z]{4}){2}\b/gi,
  // A personal ID number, a phone number or a sign-in code.
  /\d(?:[ +–-]?\d){5,}/g,
];

function redactSegment(segment: string): string {
  return SECRET_PATTERNS.reduce((text, pattern) => text.replace(pattern, '[redacted]'), segment);
}

/** Removes tokens, codes and personal identifiers from an error message. Record ids are kept. */
export function redactSecrets(message: string): string {
  return message
    .replace(EMAIL_PATTERN, '[redacted]')
    .split(UUID_PATTERN)
    .map((segment) => (UUID_PATTERN.test(segment) ? segment : redactSegment(segment)))
    .join('');
}

interface ErrorReport {
  message?: string;
  exception?: { values?: { value?: string }[] };
}

/** Sentry's `beforeSend` on the server and in the app. */
export function redactErrorReport<Report extends ErrorReport>(report: Report): Report {
  return {
    ...report,
    request: undefined,
    user: undefined,
    breadcrumbs: undefined,
    extra: undefined,
    message: report.message && redactSecrets(report.message),
    exception: report.exception && {
      values: report.exception.values?.map((exception) => ({
        ...exception,
        value: exception.value && redactSecrets(exception.value),
      })),
    },
  };
}
