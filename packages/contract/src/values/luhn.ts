/** Returns the check digit to append to `digits`. */
export function computeLuhnDigit(digits: string): string {
  let sum = 0;
  for (let index = 0; index < digits.length; index += 1) {
    const weight = (digits.length - index) % 2 === 1 ? 2 : 1;
    const product = Number(digits[index]) * weight;
    sum += product > 9 ? product - 9 : product;
  }
  return String((10 - (sum % 10)) % 10);
}

export function hasValidLuhnDigit(digits: string): boolean {
  return digits.endsWith(computeLuhnDigit(digits.slice(0, -1)));
}
