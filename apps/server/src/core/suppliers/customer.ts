import type { Language } from '@brf/contract/values/fields';
import { formatPhone } from '@brf/contract/values/phone';
import type { Database } from '../../infrastructure/database/database.ts';
import type { OrderMessageRow } from './order-messages.ts';
import type { OrderFact } from './send-order.ts';
import { suppliersTranslations } from './translations.ts';

/** The customer details that a supplier receives with an order. */
export interface Customer {
  contact: { name: string; email: string; phone: string };
  address: {
    associationName: string;
    streetAddress: string;
    apartmentNumber: string;
    nationalApartmentNumber: string;
  };
  organisationNumber: string;
}

export async function getCustomer(
  database: Database,
  order: { membershipId: string; householdId: string },
): Promise<Customer> {
  const { name, email, phone, organisationNumber, ...address } = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('associations', 'associations.id', 'memberships.associationId')
    .innerJoin('households', (join) => join.on('households.id', '=', order.householdId))
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select(['users.name', 'users.email', 'users.phone'])
    .select(['associations.name as associationName', 'organisationNumber'])
    .select(['streetAddress', 'apartmentNumber', 'nationalApartmentNumber'])
    .where('memberships.id', '=', order.membershipId)
    .executeTakeFirstOrThrow();
  return { contact: { name, email, phone }, address, organisationNumber };
}

export function listCustomerFacts({ contact, address }: Customer, language: Language): OrderFact[] {
  const labels = suppliersTranslations[language].customer;
  return [
    [labels.name, contact.name],
    [labels.association, address.associationName],
    [labels.streetAddress, address.streetAddress],
    [labels.apartmentNumber, address.apartmentNumber],
    [labels.nationalApartmentNumber, address.nationalApartmentNumber],
    [labels.phone, formatPhone(contact.phone)],
    [labels.email, contact.email],
  ];
}

export function listMessageFacts(messages: OrderMessageRow[], language: Language): OrderFact[] {
  const { messageAuthors } = suppliersTranslations[language];
  return messages.map(({ author, body }) => [messageAuthors[author], body]);
}
