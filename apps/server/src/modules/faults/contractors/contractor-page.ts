import { hasErrorCode } from '@brf/contract/errors';
import { isFaultOpen } from '@brf/contract/modules/faults';
import { idSchema } from '@brf/contract/values/fields';
import { formatPhone } from '@brf/contract/values/phone';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { getAssociation } from '../../../core/associations/read-association.ts';
import { openFile } from '../../../core/files/files.ts';
import { registerLinkPage, type LinkPageContext } from '../../../core/page-links/link-page.ts';
import {
  openTimelineFile,
  selectTimelineEntries,
  type TimelineAccess,
} from '../../../core/timelines/read-timelines.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { recordAttempt } from '../../../infrastructure/attempt-limits.ts';
import { formatDate, formatLocalTime, getLocalDate } from '../../../infrastructure/calendar.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { loadTemplate, sendPage } from '../../../infrastructure/http/pages.ts';
import { parseInput } from '../../../infrastructure/http/parse-input.ts';
import { sendFile, type FileResponse } from '../../../infrastructure/http/router.ts';
import { describeFault } from '../describe-fault.ts';
import {
  applyContractorUpdate,
  contractorUpdateSchema,
  getForwardedFault,
  type ForwardedFault,
} from './contractor-updates.ts';
import { contractorPageTranslations } from './translations.ts';

const REQUESTS_PER_CONTRACTOR = { name: 'fault-contractor-requests', maxCountPerHour: 600 };
const UPDATES_PER_CONTRACTOR = { name: 'fault-contractor-updates', maxCountPerHour: 30 };
const MAX_MESSAGE_COUNT = 100;
const MAX_ADDRESS_COUNT = 10;
const READER = { membershipId: null };

const renderPage = loadTemplate(new URL('contractor-page.eta', import.meta.url));

const querySchema = z.object({ file: idSchema.optional(), saved: z.string().optional() });
const formSchema = z.record(z.string(), z.string());

interface Submission {
  outcome?: keyof typeof contractorPageTranslations.en.outcomes;
  /** The input to show again after an error. */
  fields?: z.infer<typeof formSchema>;
}

function getTimelineAccess({ timelineId }: ForwardedFault): TimelineAccess {
  return { timelineId, includesNotes: false };
}

function openFaultFile(
  dependencies: Dependencies,
  fault: ForwardedFault,
  fileId: string,
): Promise<FileResponse> {
  return fault.photos.some(({ id }) => id === fileId)
    ? openFile(dependencies, fileId, 'full')
    : openTimelineFile(dependencies, READER, getTimelineAccess(fault), { fileId, variant: 'full' });
}

/** A common-area fault has no address of its own, so it gets those of the association. */
async function getAddress(database: Database, fault: ForwardedFault): Promise<string> {
  if (fault.streetAddress !== null) {
    return fault.streetAddress;
  }
  const apartments = await database
    .selectFrom('apartments')
    .select('streetAddress')
    .distinct()
    .where('associationId', '=', fault.associationId)
    .where('streetAddress', '<>', '')
    .orderBy('streetAddress')
    .limit(MAX_ADDRESS_COUNT)
    .execute();
  return apartments.map(({ streetAddress }) => streetAddress).join(', ');
}

async function sendFaultPage(
  { database, clock }: Dependencies,
  { link, language, reply }: LinkPageContext,
  { outcome, fields = {} }: Submission,
): Promise<FastifyReply> {
  const fault = await getForwardedFault(database, link);
  const { name, timeZone } = await getAssociation(database, fault.associationId);
  const messages = await selectTimelineEntries(database, READER, getTimelineAccess(fault))
    .where('kind', '=', 'message')
    .where('isRemoved', '=', false)
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_MESSAGE_COUNT)
    .execute();
  const { visitDate } = fault.contractor;
  const bodyHtml = renderPage({
    texts: contractorPageTranslations[language],
    outcome,
    fields,
    fault,
    messages: messages.toReversed(),
    associationName: name,
    address: await getAddress(database, fault),
    contactName: fault.isStaffReport ? fault.callerName : fault.reporterName,
    phoneText: formatPhone(fault.contactPhone),
    visitText: visitDate === null ? '' : formatDate(visitDate, language),
    isOpen: isFaultOpen(fault),
    today: getLocalDate(clock.now(), timeZone),
    formatTime: (time: Date) => formatLocalTime(time, timeZone, language),
  });
  return sendPage(reply, { language, title: describeFault(fault, language), bodyHtml });
}

async function handleSubmission(
  dependencies: Dependencies,
  context: LinkPageContext,
): Promise<FastifyReply> {
  const { link, request, reply } = context;
  const fields = formSchema.safeParse(request.body).data ?? {};
  function sendError(status: number, outcome: Submission['outcome']): Promise<FastifyReply> {
    reply.code(status);
    return sendFaultPage(dependencies, context, { outcome, fields });
  }

  try {
    await recordAttempt(dependencies, UPDATES_PER_CONTRACTOR, link.targetId);
    await applyContractorUpdate(dependencies, link, parseInput(contractorUpdateSchema, fields));
  } catch (error) {
    if (hasErrorCode(error, 'INVALID_INPUT')) {
      return sendError(400, fields.action === 'visit' ? 'dateInvalid' : 'messageInvalid');
    }
    if (hasErrorCode(error, 'FAULT_NOT_OPEN')) {
      return sendError(409, 'alreadyResolved');
    }
    if (hasErrorCode(error, 'TOO_MANY_ATTEMPTS')) {
      return sendError(429, 'tooManyUpdates');
    }
    throw error;
  }
  // The redirect keeps a reload from submitting the form again.
  return reply.redirect('?saved', 303);
}

/** Mail scanners open links with GET and HEAD, which therefore change nothing. */
export function registerContractorPage(app: FastifyInstance, dependencies: Dependencies): void {
  registerLinkPage(app, dependencies, 'fault', async (context) => {
    const { link, request, reply } = context;
    await recordAttempt(dependencies, REQUESTS_PER_CONTRACTOR, link.targetId);
    if (request.method === 'POST') {
      return handleSubmission(dependencies, context);
    }
    const { file, saved } = parseInput(querySchema, request.query);
    if (file !== undefined) {
      const fault = await getForwardedFault(dependencies.database, link);
      return sendFile(reply, await openFaultFile(dependencies, fault, file));
    }
    return sendFaultPage(dependencies, context, saved === undefined ? {} : { outcome: 'saved' });
  });
}
