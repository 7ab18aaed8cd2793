import {
  uploadBoardFileEndpoint,
  uploadDocumentFileEndpoint,
  uploadPhotoEndpoint,
} from '@brf/contract/core/files';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { uploadDocumentFile, uploadPhoto } from './upload-files.ts';

export function registerFilesRoutes(router: Router, dependencies: Dependencies): void {
  router.registerUploadRoute(uploadPhotoEndpoint, ({ actor, upload }) =>
    uploadPhoto(dependencies, actor, upload),
  );
  router.registerUploadRoute(uploadDocumentFileEndpoint, ({ actor, input, upload }) =>
    uploadDocumentFile(dependencies, actor, { ...input, kind: 'document' }, upload),
  );
  router.registerUploadRoute(uploadBoardFileEndpoint, ({ actor, input, upload }) =>
    uploadDocumentFile(dependencies, actor, { ...input, kind: 'board_document' }, upload),
  );
}
