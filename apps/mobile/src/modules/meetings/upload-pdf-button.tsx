import { uploadDocumentFileEndpoint } from '@brf/contract/core/files';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useEndpointUpload } from '../../api/mutations.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { Button } from '../../ui/buttons/button.tsx';

interface UploadPdfButtonProps {
  label: string;
  variant: 'primary' | 'secondary';
  onUpload: (fileId: string) => Promise<unknown>;
}

export function UploadPdfButton({ label, variant, onUpload }: UploadPdfButtonProps): ReactNode {
  const { pickers } = useDeviceServices();
  const uploadFile = useEndpointUpload(uploadDocumentFileEndpoint);

  async function pickAndUpload(): Promise<void> {
    const file = await pickers.pickFile(['application/pdf']);
    if (file !== null) {
      const { id } = await uploadFile({ name: file.name }, file);
      await onUpload(id);
    }
  }

  return (
    <Button
      label={label}
      variant={variant}
      icon={Paperclip}
      onPress={pickAndUpload}
      requiresConnection
    />
  );
}
