import { ApiError } from '@brf/contract/errors';
import {
  type createAssociationDocumentEndpoint,
  type DocumentScope,
  type listApartmentDocumentsEndpoint,
  type listDocumentsEndpoint,
} from '@brf/contract/modules/documents';
import { hasAccess } from '@brf/contract/protocol/access';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { openFile } from '../../core/files/files.ts';
import { getApartmentRow } from '../../core/households/apartments/apartments.ts';
import { hasMovedOut } from '../../core/households/occupancy.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { matchSearch } from '../../infrastructure/database/search.ts';
import { assertAccess, type MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';

const MAX_LISTED_FOLDER_COUNT = 100;

export type DocumentRow = EndpointResult<typeof createAssociationDocumentEndpoint> & {
  apartmentId: string | null;
  householdId: string | null;
  isBoardOnly: boolean;
  fileId: string;
};
type DocumentsQuery = SelectQueryBuilder<DB, 'documents', DocumentRow>;

function isInOwnApartment(actor: MemberActor): RawBuilder<boolean> {
  if (!hasAccess('owner_household', actor)) {
    return sql`false`;
  }
  const { apartmentId, householdId } = actor;
  return sql`(
    documents.apartment_id = ${apartmentId}
    and (documents.household_id is null or documents.household_id = ${householdId})
  )`;
}

function isReadable(actor: MemberActor): RawBuilder<boolean> {
  return sql`(
    documents.apartment_id is null
    and (not documents.is_board_only or ${hasAccess('read_board_documents', actor)})
    or ${isInOwnApartment(actor)}
  )`;
}

/** Excludes the documents of a household that has moved out, so that no admin can make them visible to the buyer. */
function isManagedByBoard({ today }: MemberActor): RawBuilder<boolean> {
  return sql`(
    documents.is_from_board
    and not ${hasMovedOut(sql.ref('documents.householdId'), today)}
  )`;
}

function selectDocuments(database: Database, actor: MemberActor): DocumentsQuery {
  return database
    .selectFrom('documents')
    .selectAll()
    .select((builder) => [
      sql<boolean>`apartment_id is not null and household_id is null`.as('staysWithApartment'),
      builder
        .selectFrom('apartments')
        .select('apartmentNumber')
        .whereRef('apartments.id', '=', 'documents.apartmentId')
        .as('apartmentNumber'),
      jsonObjectFrom(
        builder
          .selectFrom('files')
          .select(['name', 'contentType', 'sizeBytes'])
          .whereRef('files.id', '=', 'documents.fileId')
          .where(isReadable(actor)),
      ).as('file'),
    ])
    .where('associationId', '=', actor.associationId);
}

function selectScope(database: Database, actor: MemberActor, scope: DocumentScope): DocumentsQuery {
  const query = selectDocuments(database, actor);
  switch (scope) {
    case 'association':
      return query.where('apartmentId', 'is', null).where('isBoardOnly', '=', false);
    case 'board':
      assertAccess(actor, 'read_board_documents');
      return query.where('apartmentId', 'is', null).where('isBoardOnly', '=', true);
    case 'apartment':
      return query.where(isInOwnApartment(actor));
    case 'managed':
      assertAccess(actor, 'manage_content');
      return query.where('apartmentId', 'is not', null).where(isManagedByBoard(actor));
  }
}

/** Admins change the board's documents, and a household changes those that residents have added. */
function selectEditableDocuments(database: Database, actor: MemberActor): DocumentsQuery {
  const isManagedByHousehold = sql<boolean>`(not documents.is_from_board and ${isInOwnApartment(actor)})`;
  const conditions = hasAccess('manage_content', actor)
    ? [isManagedByHousehold, isManagedByBoard(actor)]
    : [isManagedByHousehold];
  return selectDocuments(database, actor).where((builder) => builder.or(conditions));
}

export function getEditableDocument(
  database: Database,
  actor: MemberActor,
  documentId: string,
): Promise<DocumentRow> {
  return selectEditableDocuments(database, actor)
    .where('id', '=', documentId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { documentId }));
}

export function getDocumentForUpdate(
  transaction: Transaction,
  actor: MemberActor,
  documentId: string,
): Promise<DocumentRow> {
  return selectEditableDocuments(transaction, actor)
    .where('id', '=', documentId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { documentId }));
}

export async function listDocuments(
  { database }: Dependencies,
  actor: MemberActor,
  { scope, folder, search, cursor }: ParsedInput<typeof listDocumentsEndpoint>,
): Promise<Page<DocumentRow>> {
  const query = database
    .selectFrom(selectScope(database, actor, scope).as('scopedDocuments'))
    .selectAll()
    .where((builder) =>
      matchSearch(
        builder,
        scope === 'managed' ? ['title', 'folder', 'apartmentNumber'] : ['title', 'folder'],
        search,
      ),
    );
  return fetchPage(folder === undefined ? query : query.where('folder', '=', folder), {
    orderBy: ['folder', 'title', 'id'],
    direction: 'asc',
    cursor,
    pageSize: 50,
  });
}

export async function listApartmentDocuments(
  { database }: Dependencies,
  actor: MemberActor,
  { apartmentId, cursor }: ParsedInput<typeof listApartmentDocumentsEndpoint>,
): Promise<Page<DocumentRow>> {
  await getApartmentRow(database, actor, apartmentId);
  return fetchPage(selectScope(database, actor, 'managed').where('apartmentId', '=', apartmentId), {
    orderBy: ['folder', 'title', 'id'],
    direction: 'asc',
    cursor,
  });
}

export async function listDocumentFolders(
  { database }: Dependencies,
  actor: MemberActor,
  scope: DocumentScope,
): Promise<string[]> {
  const rows = await selectScope(database, actor, scope)
    .clearSelect()
    .select('folder')
    .distinct()
    .where('folder', '<>', '')
    .orderBy('folder')
    .limit(MAX_LISTED_FOLDER_COUNT)
    .execute();
  return rows.map(({ folder }) => folder);
}

/** Returns the spelling of `folder` that the other documents in the same binder use, if any does. */
export async function getFolderSpelling(
  database: Database,
  actor: MemberActor,
  {
    id,
    folder,
    apartmentId,
    isBoardOnly,
    isFromBoard,
  }: Pick<DocumentRow, 'id' | 'folder' | 'apartmentId' | 'isBoardOnly' | 'isFromBoard'>,
): Promise<string> {
  const sharedScope = isBoardOnly ? 'board' : 'association';
  const apartmentScope = isFromBoard ? 'managed' : 'apartment';
  const sibling = await selectScope(
    database,
    actor,
    apartmentId === null ? sharedScope : apartmentScope,
  )
    .clearSelect()
    .select('folder')
    .where('id', '<>', id)
    .where(sql`lower(folder)`, '=', folder.toLowerCase())
    .limit(1)
    .executeTakeFirst();
  return sibling?.folder ?? folder;
}

export async function downloadDocument(
  dependencies: Dependencies,
  actor: MemberActor,
  documentId: string,
): Promise<FileResponse> {
  const { fileId } = await selectDocuments(dependencies.database, actor)
    .where('id', '=', documentId)
    .where(isReadable(actor))
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { documentId }));
  return openFile(dependencies, fileId, 'full');
}
