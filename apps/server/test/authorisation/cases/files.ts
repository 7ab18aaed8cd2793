import * as files from '@brf/contract/core/files';
import { defineCase } from '../authorisation-case.ts';

export const cases = [
  defineCase(files.uploadPhotoEndpoint, { access: 'member' }),
  defineCase(files.uploadBoardFileEndpoint, { access: 'manage_content' }),
  defineCase(files.uploadDocumentFileEndpoint, { access: 'resident' }),
];
