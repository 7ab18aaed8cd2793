import {
  deleteDocumentEndpoint,
  type BinderDocument,
  type DocumentScope,
} from '@brf/contract/modules/documents';
import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Download from 'lucide-react-native/icons/download';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { useAction } from '../../ui/buttons/use-action.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { MIN_TARGET_SIZE, useColours } from '../../ui/theme.ts';
import type { Downloads } from './use-downloads.ts';

interface DocumentRowProps {
  document: BinderDocument;
  downloads: Downloads;
  /** Undefined in the list of downloads, where a document cannot be edited. */
  scope?: DocumentScope;
}

function isDownloaded({ document, downloads }: DocumentRowProps): boolean {
  return downloads.documents?.some(({ id }) => id === document.id) ?? false;
}

function DocumentMenu(props: DocumentRowProps): ReactNode {
  const { document, downloads, scope } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasAccess('manage_content') || !document.isFromBoard;
  const deleteDocument = useEndpointMutation(deleteDocumentEndpoint);
  const download = useAction(() => downloads.addDownload(document));
  const { title } = document;

  async function deleteWithDownload(): Promise<void> {
    await deleteDocument({ documentId: document.id });
    await downloads.removeDownload(document);
  }

  const actions: MenuAction[] = [];
  if (isDownloaded(props)) {
    actions.push({
      label: t('documents.removeDownload'),
      icon: CircleMinus,
      onPress: () => downloads.removeDownload(document),
    });
  } else if (document.file !== null) {
    actions.push({ label: t('documents.download'), icon: Download, onPress: download.runAction });
  }
  if (canEdit && scope !== undefined) {
    actions.push(
      {
        label: t('documents.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('EditDocument', { documentId: document.id, scope }),
      },
      {
        label: t('common.delete'),
        icon: Trash,
        confirmation: t('documents.deleteQuestion', { title }),
        onPress: deleteWithDownload,
      },
    );
  }
  return download.isPending ? (
    <ActivityIndicator aria-label={t('common.loading')} />
  ) : (
    <ActionMenu title={t('documents.options', { title })} actions={actions} />
  );
}

export function DocumentRow(props: DocumentRowProps): ReactNode {
  const { document, downloads, scope } = props;
  const { t } = useTranslation();
  const colours = useColours();
  const { formatLocalDate } = useFormatters();
  const { title, file, apartmentNumber } = document;
  const subtitle = joinDetails(
    scope === 'managed' && t('common.apartment', { apartmentNumber }),
    document.folder,
    formatLocalDate(document.createdAt),
    document.staysWithApartment && t('documents.staysWithApartment'),
    isDownloaded(props) && t('documents.downloaded'),
  );
  return (
    <Row style={{ alignItems: 'stretch' }}>
      <Column isFlexible>
        {file === null ? (
          <ListRow icon={Lock} tone="neutral" title={title} subtitle={subtitle} />
        ) : (
          <ListRow
            icon={file.contentType.startsWith('image/') ? FileImage : FileText}
            title={title}
            subtitle={subtitle}
            trailing={false}
            onPress={() => downloads.openDocument(document)}
          />
        )}
      </Column>
      <Column
        style={{
          minWidth: MIN_TARGET_SIZE,
          justifyContent: 'center',
          borderTopWidth: 1,
          borderTopColor: colours.border,
        }}
      >
        <DocumentMenu {...props} />
      </Column>
    </Row>
  );
}
