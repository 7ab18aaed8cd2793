import type { Language } from '@brf/contract/values/fields';
import type { FaultRecord } from './read-faults.ts';
import { faultsTranslations } from './translations.ts';

/** Returns text such as `Lift · Entrance 4`. It holds nothing that a follower may not see. */
export function describeFault(fault: FaultRecord, language: Language): string {
  const texts = faultsTranslations[language];
  const apartment = fault.apartmentNumber && texts.formatApartment(fault.apartmentNumber);
  return [texts.categories[fault.category], apartment, fault.locationDetail]
    .filter(Boolean)
    .join(' · ');
}
