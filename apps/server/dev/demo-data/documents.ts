import { randomUUID } from 'node:crypto';
import type { NewDocument } from '@brf/contract/modules/documents';
import type { Dependencies } from '../../src/dependencies.ts';
import type { MemberActor } from '../../src/infrastructure/http/actor.ts';
import {
  createApartmentDocument,
  createAssociationDocument,
  createBoardDocument,
  createHouseholdDocument,
} from '../../src/modules/documents/documents.ts';
import type { DemoContext } from './demo-context.ts';
import { uploadDemoPdf } from './files.ts';

const associationDocuments = [
  { folder: 'Regler', title: 'Stadgar', text: 'Föreningens namn är Brf Linden.' },
  { folder: 'Regler', title: 'Trivselregler', text: 'Det ska vara tyst mellan kl. 22 och 07.' },
  { folder: 'Ekonomi', title: 'Årsredovisning', text: 'Styrelsen lämnar följande årsredovisning.' },
  { folder: 'Ekonomi', title: 'Underhållsplan', text: 'Taket läggs om inom fem år.' },
  { folder: 'Protokoll', title: 'Protokoll från årsstämman', text: 'Stämman öppnades kl. 18.30.' },
];

async function uploadDemoDocument(
  dependencies: Dependencies,
  actor: MemberActor,
  { folder, title, text }: (typeof associationDocuments)[number],
): Promise<NewDocument> {
  const fileId = await uploadDemoPdf(dependencies, actor, title, text);
  return { id: randomUUID(), folder, title, fileId, staysWithApartment: false };
}

export async function seedDocuments({ dependencies, admin, resident }: DemoContext): Promise<void> {
  for (const document of associationDocuments) {
    await createAssociationDocument(
      dependencies,
      admin,
      await uploadDemoDocument(dependencies, admin, document),
    );
  }

  const title = 'Styrelseprotokoll januari';
  await createBoardDocument(dependencies, admin, {
    id: randomUUID(),
    folder: 'Protokoll',
    title,
    staysWithApartment: false,
    fileId: await uploadDemoPdf(
      dependencies,
      admin,
      title,
      'Styrelsen tar in tre offerter på taket.',
      'board_document',
    ),
  });

  const inspectionReport = await uploadDemoDocument(dependencies, admin, {
    folder: 'Besiktningar',
    title: 'Ventilationskontroll',
    text: 'Luftflödena i kök och badrum är godkända.',
  });
  await createApartmentDocument(dependencies, admin, {
    ...inspectionReport,
    apartmentId: resident.apartmentId,
    staysWithApartment: true,
  });

  const insurancePolicy = await uploadDemoDocument(dependencies, resident, {
    folder: 'Avtal',
    title: 'Hemförsäkring',
    text: 'Försäkringen gäller med bostadsrättstillägg.',
  });
  await createHouseholdDocument(dependencies, resident, insurancePolicy);
}
