import { describeFileRequest } from '@brf/contract/core/computer-transfers';
import type { DocumentFile } from '@brf/contract/core/files';
import type { DownloadEndpoint, EndpointInput } from '@brf/contract/protocol/endpoint';
import { useNavigation } from '@react-navigation/native';
import { useEndpointDownload } from '../../api/mutations.ts';
import { getAttachmentKey } from '../../api/stored-attachments.ts';
import { useDeviceServices } from '../../device/device-services.ts';

/** Returns a function that downloads a generated file and opens it in the viewer, which offers sharing and "Use a computer". */
export function useOpenFile<E extends DownloadEndpoint>(
  endpoint: E,
): (input: EndpointInput<E>, fileName: string) => Promise<void> {
  const navigation = useNavigation();
  const downloadFile = useEndpointDownload(endpoint);
  return async (input, fileName) =>
    navigation.navigate('FileViewer', {
      file: await downloadFile(input, fileName),
      request: describeFileRequest(endpoint, input),
    });
}

/** Like `useOpenFile`, but keeps the file, so that it opens offline. The content of a `fileId` never changes. */
export function useOpenAttachment<E extends DownloadEndpoint>(
  endpoint: E,
): (input: EndpointInput<E>, attachment: DocumentFile) => Promise<void> {
  const navigation = useNavigation();
  const { files } = useDeviceServices();
  const downloadFile = useEndpointDownload(endpoint);

  return async (input, { id, ...attachment }) => {
    const key = getAttachmentKey(id);
    const uri =
      files.findPersistedFileUri(key) ??
      (await files.persistFile(key, await downloadFile(input, attachment.name)));
    navigation.navigate('FileViewer', { file: { ...attachment, uri } });
  };
}
