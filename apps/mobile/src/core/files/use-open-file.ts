import type { DownloadEndpoint, EndpointInput } from '@brf/contract/protocol/endpoint';
import { useNavigation } from '@react-navigation/native';
import { useEndpointDownload } from '../../api/mutations.ts';

/** Returns a function that downloads a PDF or an image and opens it in the viewer, from where it can be shared. */
export function useOpenFile<E extends DownloadEndpoint>(
  endpoint: E,
): (input: EndpointInput<E>, fileName: string) => Promise<void> {
  const navigation = useNavigation();
  const downloadFile = useEndpointDownload(endpoint);
  return async (input, fileName) =>
    navigation.navigate('FileViewer', { file: await downloadFile(input, fileName) });
}
