import type { FileRequest } from '@brf/contract/core/computer-transfers';
import type { LocalFile } from '../../device/files.ts';
import type { ScreenDefinitions } from '../../navigation/screen-definition.ts';
import { FileViewerScreen } from './file-viewer-screen.tsx';
import { PhotoViewerScreen } from './photo-viewer-screen.tsx';

export type FilesParamList = {
  PhotoViewer: { urls: string[]; initialIndex: number };
  /** `request` generates the file again, for a computer. */
  FileViewer: { file: LocalFile; request?: FileRequest };
};

export const filesScreens: ScreenDefinitions<FilesParamList> = {
  PhotoViewer: { component: PhotoViewerScreen, titleKey: 'files.photos', access: 'user' },
  FileViewer: { component: FileViewerScreen, titleKey: 'files.file', access: 'user' },
};
