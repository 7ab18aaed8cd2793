import { getAgendaEndpoint } from '@brf/contract/workflows/calendar';
import { defineCase } from '../authorisation-case.ts';

export const cases = [defineCase(getAgendaEndpoint, { access: 'resident' })];
