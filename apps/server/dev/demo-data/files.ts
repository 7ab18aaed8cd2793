import { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import type { DocumentKind } from '../../src/core/files/inspect-document.ts';
import { uploadDocumentFile, uploadPhoto } from '../../src/core/files/upload-files.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { MemberActor } from '../../src/infrastructure/http/actor.ts';
import { renderPdf } from '../../src/infrastructure/pdf/render-pdf.ts';

/** Uploads `images/<imageName>.svg` as a photo and returns the file id. */
export async function uploadDemoPhoto(
  dependencies: Dependencies,
  actor: MemberActor,
  imageName: string,
): Promise<string> {
  const imagePath = fileURLToPath(new URL(`images/${imageName}.svg`, import.meta.url));
  const photo = await uploadPhoto(dependencies, actor, sharp(imagePath).resize(1200).jpeg());
  return photo.id;
}

/** Uploads a one-page PDF and returns the file id. */
export async function uploadDemoPdf(
  dependencies: Dependencies,
  actor: MemberActor,
  title: string,
  text: string,
  kind: DocumentKind = 'document',
): Promise<string> {
  const association = await dependencies.database
    .selectFrom('associations')
    .select('name')
    .where('id', '=', actor.associationId)
    .executeTakeFirstOrThrow();
  const { name, content } = await renderPdf(title, [
    {
      language: 'sv',
      sender: { name: association.name, lines: [] },
      heading: title,
      blocks: [{ type: 'paragraph', text }],
    },
  ]);
  const file = await uploadDocumentFile(
    dependencies,
    actor,
    { kind, name },
    Readable.from(content),
  );
  return file.id;
}
