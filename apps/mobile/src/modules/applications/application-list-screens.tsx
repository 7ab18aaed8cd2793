import {
  applicationKindSchema,
  listApplicationQueueEndpoint,
  listOwnApplicationsEndpoint,
} from '@brf/contract/modules/applications';
import { useNavigation } from '@react-navigation/native';
import Drill from 'lucide-react-native/icons/drill';
import FilePen from 'lucide-react-native/icons/file-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { ApartmentHeading } from '../../core/households/apartment-heading.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { ApplicationRow, kindIcons } from './application-row.tsx';

export function OwnApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(listOwnApplicationsEndpoint, {});
  const header = (
    <ListGroup>
      {applicationKindSchema.options.map((kind) => (
        <ListRow
          key={kind}
          icon={kindIcons[kind]}
          title={t(`applications.apply.${kind}`)}
          onPress={() => navigation.navigate('NewApplication', { kind })}
        />
      ))}
      <ListRow
        icon={Drill}
        title={t('applications.noise.title')}
        onPress={() => navigation.navigate('NoiseNotices')}
      />
    </ListGroup>
  );
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={header}
        renderItem={(application) => <ApplicationRow application={application} />}
        empty={{
          icon: FilePen,
          title: t('applications.empty'),
          message: t('applications.emptyHint'),
        }}
      />
    </Screen>
  );
}

export function ApplicationQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apartmentId = useRouteParams<'ApplicationQueue'>()?.apartmentId;
  const [filter, setFilter] = useState<'open' | 'all'>(apartmentId === undefined ? 'open' : 'all');
  const query = usePagedQuery(listApplicationQueueEndpoint, { filter, apartmentId });
  const header = (
    <>
      {apartmentId !== undefined && <ApartmentHeading apartmentId={apartmentId} />}
      <SegmentedControl
        options={[
          { value: 'open', label: t('applications.undecided') },
          { value: 'all', label: t('common.all') },
        ]}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={header}
        renderItem={(application) => <ApplicationRow application={application} />}
        empty={{
          icon: FilePen,
          title: t('applications.empty'),
          message: t('applications.emptyQueueHint'),
        }}
        floatingAction={{
          icon: Plus,
          label: t('applications.enterPaper'),
          onPress: () => navigation.navigate('PaperApplication'),
        }}
      />
    </Screen>
  );
}
