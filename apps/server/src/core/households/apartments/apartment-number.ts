/** Returns the form in which apartment numbers are compared. Spreadsheets and people drop leading zeros. */
export function normaliseApartmentNumber(apartmentNumber: string): string {
  return apartmentNumber
    .replace(/\s/g, '')
    .replace(/\p{Dash}/gu, '-')
    .replace(/^0+(?=.)/, '')
    .toUpperCase();
}
