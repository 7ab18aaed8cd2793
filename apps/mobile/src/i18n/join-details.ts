/** Joins the parts that are present with a middle dot, as in `Brf Linden · Apt 1102`. No line starts with the dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}
