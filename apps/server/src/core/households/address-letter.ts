import type { Letter } from '../../infrastructure/pdf/printed-document.ts';
import type { EntryRow } from '../registers/read-entries.ts';
import type { ApartmentRow } from './apartments/apartments.ts';
import { householdsTranslations } from './translations.ts';

export type LetterApartment = ApartmentRow & { associationName: string };

/** Addresses a letter from the board. It is in Swedish, since a recipient without an account has no language setting. */
export function addressLetter(
  apartment: Pick<
    LetterApartment,
    'associationName' | 'apartmentNumber' | 'streetAddress' | 'nationalApartmentNumber'
  >,
  person: Pick<EntryRow, 'name' | 'postalAddress' | 'isProtected'> | null = null,
): Pick<Letter, 'language' | 'sender' | 'recipient' | 'contact'> {
  const { associationName, apartmentNumber, streetAddress, nationalApartmentNumber } = apartment;
  const texts = householdsTranslations.sv;
  const apartmentLabel = texts.formatApartment(apartmentNumber);
  const apartmentAddress = nationalApartmentNumber
    ? `${streetAddress} (${nationalApartmentNumber})`
    : streetAddress;
  // A letter to a protected identity goes to the apartment, without a name.
  const recipient =
    person === null || person.isProtected
      ? { name: apartmentLabel, lines: [apartmentAddress] }
      : {
          name: person.name,
          lines:
            person.postalAddress === ''
              ? [apartmentLabel, apartmentAddress]
              : person.postalAddress.split(/\s*[,\n]\s*/),
        };
  return {
    language: 'sv',
    sender: { name: associationName, lines: [] },
    recipient,
    contact: texts.formatBoardContact(associationName),
  };
}
