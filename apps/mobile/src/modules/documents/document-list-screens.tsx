import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api/api-context.tsx';
import { useHasAccess } from '../../api/session-context.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { DocumentList } from './document-list.tsx';
import { DocumentRow } from './document-row.tsx';
import { useDownloads } from './use-downloads.ts';

const scopes = ['association', 'apartment'] as const;

type BinderScope = (typeof scopes)[number];

function Binder({ initialScope }: { initialScope: BinderScope }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasApartmentBinder = useHasAccess('owner_household');
  const [scope, setScope] = useState(initialScope);
  const downloadsAction = {
    icon: Download,
    label: t('documents.downloads'),
    onPress: () => navigation.navigate('Downloads'),
  };
  const header = (
    <>
      {isOffline && (
        <Button variant="secondary" {...downloadsAction} label={t('documents.showDownloads')} />
      )}
      {hasApartmentBinder && (
        <SegmentedControl
          options={scopes.map((value) => ({ value, label: t(`documents.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
    </>
  );
  return (
    <Screen>
      <ScreenHeader
        title={t('documents.title')}
        action={<IconButton colour="primary" {...downloadsAction} />}
      />
      <DocumentList scope={scope} header={header} />
    </Screen>
  );
}

export function BinderScreen(): ReactNode {
  return <Binder initialScope="association" />;
}

export function ApartmentBinderScreen(): ReactNode {
  return <Binder initialScope="apartment" />;
}

export function BoardDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <DocumentList
        scope="board"
        header={<Notice icon={Lock} message={t('documents.accessHints.board')} />}
      />
    </Screen>
  );
}

export function ApartmentDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <DocumentList
        scope="managed"
        header={<Notice icon={Lock} message={t('documents.accessHints.managed')} />}
      />
    </Screen>
  );
}

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const downloads = useDownloads();
  return (
    <ScrollScreen>
      {downloads.documents?.length === 0 ? (
        <EmptyState
          icon={Download}
          title={t('documents.noDownloads')}
          message={t('documents.noDownloadsHint')}
        />
      ) : (
        <ListGroup>
          {downloads.documents?.map((document) => (
            <DocumentRow key={document.id} document={document} downloads={downloads} />
          ))}
        </ListGroup>
      )}
    </ScrollScreen>
  );
}
