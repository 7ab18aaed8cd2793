import { resourceKindSchema } from '@brf/contract/modules/bookings';
import { listResourcesEndpoint } from '@brf/contract/modules/bookings/admin';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/queries.ts';
import { Section } from '../../../ui/content/section.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { PagedList } from '../../../ui/lists/paged-list.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';
import { ScrollScreen } from '../../../ui/screens/scroll-screen.tsx';
import { resourceIcons } from '../resource-icons.ts';
import { useBookingFormatters } from '../use-booking-formatters.ts';

export function AdminResourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatResourcePrice } = useBookingFormatters();
  const query = usePagedQuery(listResourcesEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(resource) => (
          <ListRow
            icon={resourceIcons[resource.kind]}
            tone={resource.isArchived ? 'neutral' : 'primary'}
            title={resource.name}
            subtitle={
              resource.isArchived ? t('bookings.admin.archived') : formatResourcePrice(resource)
            }
            onPress={() => navigation.navigate('AdminResource', { resourceId: resource.id })}
          />
        )}
        empty={{
          icon: CalendarDays,
          title: t('bookings.noResources'),
          message: t('bookings.noResourcesAdminHint'),
        }}
        floatingAction={{
          label: t('bookings.addResource'),
          icon: Plus,
          onPress: () => navigation.navigate('ResourcePresets'),
        }}
      />
    </Screen>
  );
}

export function ResourcePresetsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <Section title={t('bookings.admin.choosePreset')}>
        <ListGroup>
          {resourceKindSchema.options.map((kind) => (
            <ListRow
              key={kind}
              icon={resourceIcons[kind]}
              title={t(`bookings.admin.kinds.${kind}`)}
              onPress={() => navigation.dispatch(StackActions.replace('NewResource', { kind }))}
            />
          ))}
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
