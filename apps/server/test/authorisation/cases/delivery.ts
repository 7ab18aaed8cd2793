import * as delivery from '@brf/contract/core/delivery';
import { createTestLetterBatch } from '../../factories/delivery.ts';
import { createTestNews } from '../../factories/forum.ts';
import { createTestApartment, type TestResident } from '../../factories/members.ts';
import { defineCase } from '../authorisation-case.ts';

async function createSourceInput({ association }: TestResident) {
  const apartment = await createTestApartment(association);
  const news = await createTestNews(association, {
    isImportant: true,
    audience: { type: 'apartments', ids: [apartment.id] },
  });
  return { sourceId: news.id };
}

async function createBatchInput(owner: TestResident) {
  await createSourceInput(owner);
  return createTestLetterBatch(owner.association);
}

const access = 'manage_content';

export const cases = [
  defineCase(delivery.listWaitingLettersEndpoint, { access, createInput: createSourceInput }),
  defineCase(delivery.getPrintQueueEndpoint, { access, createInput: createSourceInput }),
  defineCase(delivery.createLetterBatchEndpoint, { access, createInput: createSourceInput }),
  defineCase(delivery.downloadLetterBatchEndpoint, { access, createInput: createBatchInput }),
  defineCase(delivery.markLettersDeliveredEndpoint, { access, createInput: createBatchInput }),
];
