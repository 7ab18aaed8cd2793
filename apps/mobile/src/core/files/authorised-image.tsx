import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useApiClient } from '../../api/api-context.tsx';

/** Shows a local image, or one from the server with the session's token. */
export function AuthorisedImage({ uri, ...props }: ImageProps & { uri: string }): ReactNode {
  const apiClient = useApiClient();
  const source = useMemo(() => apiClient.getImageSource(uri), [apiClient, uri]);
  return <Image source={source} recyclingKey={uri} accessibilityLabel="" {...props} />;
}
