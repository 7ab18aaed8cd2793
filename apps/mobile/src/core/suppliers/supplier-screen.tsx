import {
  getSupplierEndpoint,
  removeSupplierEndpoint,
  sendSupplierOnboardingEndpoint,
  type Supplier,
} from '@brf/contract/core/suppliers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import type { QueryState } from '../../ui/feedback/query-view.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { DeleteButton } from '../../ui/form/delete-button.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { categoryIcons } from './category-icons.ts';
import { ServiceRow } from './service-row.tsx';

interface SupplierOverviewProps {
  query: QueryState<Supplier>;
  /** Renders what the supplier sells. */
  children: (supplier: Supplier) => ReactNode;
}

/** The admin's screen for one supplier or store. */
export function SupplierOverview({ query, children }: SupplierOverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const sendOnboarding = useEndpointMutation(sendSupplierOnboardingEndpoint);
  const removeSupplier = useEndpointMutation(removeSupplierEndpoint);

  async function resendOnboarding(supplierId: string): Promise<void> {
    await sendOnboarding({ supplierId });
    showSuccess(t('suppliers.onboardingSent'));
  }

  return (
    <QueryScreen query={query}>
      {(supplier) => (
        <>
          <ListGroup>
            <ListRow
              icon={categoryIcons[supplier.category]}
              title={supplier.name}
              subtitle={supplier.email}
            />
            <ListRow
              title={t('suppliers.orderChannel')}
              subtitle={t(supplier.hasWebhook ? 'suppliers.byWebhook' : 'suppliers.byEmail')}
            />
            {!supplier.isShared && (
              <ListRow
                title={t('suppliers.edit')}
                onPress={() => navigation.navigate('EditSupplier', { supplierId: supplier.id })}
              />
            )}
          </ListGroup>
          {!supplier.isOnboarded && (
            <Notice
              tone="warning"
              message={t('suppliers.onboardingHint')}
              action={{
                label: t('suppliers.resendOnboarding'),
                onPress: () => resendOnboarding(supplier.id),
              }}
            />
          )}
          {supplier.organisationNumber === '' && (
            <Notice tone="warning" message={t('suppliers.organisationNumberMissing')} />
          )}
          {supplier.isShared && <Notice message={t('suppliers.sharedHint')} />}
          {children(supplier)}
          <DeleteButton
            label={t('suppliers.remove')}
            question={t('suppliers.removeQuestion', { name: supplier.name })}
            message={t('suppliers.removeHint')}
            onDelete={() => removeSupplier({ supplierId: supplier.id })}
          />
        </>
      )}
    </QueryScreen>
  );
}

function PriceList({ id: supplierId, services, isShared }: Supplier): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = (serviceId?: string): void =>
    navigation.navigate('EditService', { supplierId, serviceId });
  const addAction = { label: t('suppliers.addService'), onPress: () => openForm() };
  return (
    <Section title={t('suppliers.priceList')} action={isShared ? undefined : addAction}>
      {services.length === 0 && <Caption>{t('suppliers.noServices')}</Caption>}
      <ListGroup>
        {services.map((service) => (
          <ServiceRow
            key={service.id}
            service={service}
            onPress={isShared ? undefined : () => openForm(service.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function SupplierScreen(): ReactNode {
  const { supplierId } = useRouteParams<'Supplier'>();
  const query = useEndpointQuery(getSupplierEndpoint, { supplierId });
  return (
    <SupplierOverview query={query}>{(supplier) => <PriceList {...supplier} />}</SupplierOverview>
  );
}
