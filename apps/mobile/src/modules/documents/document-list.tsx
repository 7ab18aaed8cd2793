import {
  listDocumentFoldersEndpoint,
  listDocumentsEndpoint,
  type DocumentScope,
} from '@brf/contract/modules/documents';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { DocumentRow } from './document-row.tsx';
import { useDownloads } from './use-downloads.ts';

export function DocumentList({
  scope,
  header,
}: {
  scope: DocumentScope;
  header: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canUpload = useHasAccess('manage_content') || scope === 'apartment';

  const [search, setSearch] = useState('');
  const [selectedFolder, setSelectedFolder] = useState<string>();
  const { data: folders = [] } = useEndpointQuery(listDocumentFoldersEndpoint, { scope });
  // A folder exists only while it has a document.
  const folder = folders.find((name) => name === selectedFolder);
  const query = usePagedQuery(listDocumentsEndpoint, { scope, folder, search });
  const downloads = useDownloads(query.data);
  const uploadAction = {
    label: t('documents.upload'),
    icon: Upload,
    onPress: () => navigation.navigate('NewDocument', { scope }),
  };

  return (
    <PagedList
      query={query}
      layout="rows"
      header={
        <>
          {header}
          <SearchInput onSearch={setSearch} />
          {folders.length > 0 && (
            <FilterChips
              options={[
                { value: undefined, label: t('common.all') },
                ...folders.map((name) => ({ value: name, label: name })),
              ]}
              value={folder}
              onChange={setSelectedFolder}
            />
          )}
        </>
      }
      renderItem={(document) => (
        <DocumentRow document={document} downloads={downloads} scope={scope} />
      )}
      isFiltered={search !== ''}
      empty={{
        icon: BookOpen,
        title: t('documents.noDocuments'),
        message: t(`documents.emptyHints.${scope}`),
      }}
      floatingAction={canUpload ? uploadAction : undefined}
    />
  );
}
