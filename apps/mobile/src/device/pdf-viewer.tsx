import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactNode {
  // The Android view reads `source` as a path, without decoding spaces or letters such as å.
  const source = Platform.OS === 'android' ? decodeURIComponent(uri) : uri;
  return (
    <PdfRendererView
      source={source}
      onError={onError}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
