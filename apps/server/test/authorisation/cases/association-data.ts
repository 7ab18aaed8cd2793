import { exportAssociationEndpoint } from '@brf/contract/workflows/association-data';
import { defineCase } from '../authorisation-case.ts';

export const cases = [defineCase(exportAssociationEndpoint, { access: 'manage_modules' })];
