import type { Vote } from '@brf/contract/modules/meetings/attendance';
import type { TFunction } from 'i18next';

/** An empty `name` is a protected identity. */
export function formatMemberName(t: TFunction, name: string): string {
  return name || t('meetings.protectedIdentity');
}

export function formatOwnerNames(t: TFunction, { owners }: Vote): string {
  return owners.map(({ name }) => formatMemberName(t, name)).join(', ');
}

export function formatApartments(t: TFunction, apartmentNumbers: string[]): string {
  return t('common.apartment', { apartmentNumber: apartmentNumbers.join(', ') });
}

/** True if each word of `search` occurs in one of `texts`. */
export function matchesSearch(texts: string[], search: string): boolean {
  const text = texts.join(' ').toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}
