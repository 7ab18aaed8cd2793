const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const ZERO_WIDTH_SPACE = '\u200B';

/** Arabic script is the only right-to-left script in the fonts. A run ends at its last letter. */
const RIGHT_TO_LEFT_RUN_PATTERN =
  /\p{Script=Arabic}([^\p{L}\p{Script=Arabic}\n]*\p{Script=Arabic})*\p{M}*/gu;

/** Decided by the majority of the letters, because a Swedish sentence can start with an Arabic name. */
export function isRightToLeft(text: string): boolean {
  const letters = text.match(/\p{L}/gu) ?? [];
  return letters.filter((letter) => /\p{Script=Arabic}/u.test(letter)).length > letters.length / 2;
}

/** Without isolation, the amount "4 250" after an Arabic name prints as "250 4". */
function isolateRightToLeftRuns(text: string): string {
  return text.replace(
    RIGHT_TO_LEFT_RUN_PATTERN,
    `${RIGHT_TO_LEFT_ISOLATE}$&${POP_DIRECTIONAL_ISOLATE}`,
  );
}

/** Typst lets a word that is longer than the line run off the page. */
function allowBreaksInLongWords(text: string): string {
  return text.replace(/\S{33,}/gu, (word) =>
    word.replace(/\P{M}\p{M}*/gu, `$&${ZERO_WIDTH_SPACE}`),
  );
}

/** The fonts have no emoji, and would print a box for each. */
function removeEmoji(text: string): string {
  return text.replace(/\p{RGI_Emoji}/gv, '');
}

export function formatPrintableText(text: string): string {
  return isolateRightToLeftRuns(allowBreaksInLongWords(removeEmoji(text)));
}
