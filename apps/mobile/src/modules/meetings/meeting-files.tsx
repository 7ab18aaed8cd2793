import type { DocumentFile } from '@brf/contract/core/files';
import { downloadMeetingFileEndpoint } from '@brf/contract/modules/meetings';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useOpenAttachment } from '../../core/files/use-open-file.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

export function MeetingFiles({
  meetingId,
  files,
}: {
  meetingId: string;
  files: DocumentFile[];
}): ReactNode {
  const openAttachment = useOpenAttachment(downloadMeetingFileEndpoint);
  return (
    <ListGroup>
      {files.map((file) => (
        <ListRow
          key={file.id}
          icon={FileText}
          title={file.name}
          onPress={() => openAttachment({ meetingId, fileId: file.id }, file)}
        />
      ))}
    </ListGroup>
  );
}
