/** Joins the parts that are present with a middle dot, as in `Brf Linden · Apt 1102`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
