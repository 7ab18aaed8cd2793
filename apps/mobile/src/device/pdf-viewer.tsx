import type { ReactNode } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';

export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactNode {
  return (
    <PdfRendererView
      source={uri}
      onError={onError}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
