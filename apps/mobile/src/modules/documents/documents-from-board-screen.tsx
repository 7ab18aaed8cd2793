import { getApartmentEndpoint } from '@brf/contract/core/households';
import { listApartmentDocumentsEndpoint } from '@brf/contract/modules/documents';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { ApartmentHeading } from '../../core/households/apartment-heading.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { DocumentRow } from './document-row.tsx';
import { useDownloads } from './use-downloads.ts';

export function DocumentsFromBoardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apartmentId } = useRouteParams<'DocumentsFromBoard'>();
  const { data: apartment } = useEndpointQuery(getApartmentEndpoint, { apartmentId });
  const query = usePagedQuery(listApartmentDocumentsEndpoint, { apartmentId });
  const downloads = useDownloads(query.data);
  const uploadAction = apartment && {
    label: t('documents.upload'),
    icon: Upload,
    onPress: () =>
      navigation.navigate('NewDocument', {
        scope: 'managed',
        apartment: { id: apartment.id, apartmentNumber: apartment.apartmentNumber },
      }),
  };
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={<ApartmentHeading apartmentId={apartmentId} />}
        renderItem={(document) => (
          <DocumentRow document={document} downloads={downloads} scope="managed" />
        )}
        empty={{
          icon: BookOpen,
          title: t('documents.noDocuments'),
          message: t('documents.emptyHints.managed'),
        }}
        floatingAction={uploadAction}
      />
    </Screen>
  );
}
