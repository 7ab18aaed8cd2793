import { formatAmount } from '@brf/contract/values/money';
import {
  listReviewItemsEndpoint,
  resolveReviewItemEndpoint,
  type ReviewItem,
} from '@brf/contract/workflows/accounting';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Badge } from '../../ui/content/badge.tsx';
import { Text } from '../../ui/content/text.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { Card, Row } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

function ReviewCard({
  id,
  reason,
  amountOre,
  bookedOn,
  payerName,
  reference,
  invoiceId,
}: ReviewItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <Card>
      <Row canWrap gap="sm" style={{ justifyContent: 'space-between' }}>
        <Text variant="heading">{formatAmount(amountOre)}</Text>
        <Badge tone="warning" label={t(getLabelKey(`accounting.review.reasons.${reason}`))} />
      </Row>
      <DetailRow label={t('accounting.paidOn')} value={formatDate(bookedOn)} />
      {payerName !== '' && <DetailRow label={t('accounting.review.payer')} value={payerName} />}
      {reference !== '' && <DetailRow label={t('accounting.review.reference')} value={reference} />}
      {invoiceId === null ? (
        <TextButton
          label={t('accounting.review.findInvoice')}
          onPress={() => navigation.navigate('AssociationInvoices', { filter: 'open' })}
        />
      ) : (
        <TextButton
          label={t('accounting.review.showInvoice')}
          onPress={() => navigation.navigate('AssociationInvoice', { invoiceId })}
        />
      )}
      <RequiresAccess access="manage_finance">
        <Button
          variant="secondary"
          label={t('accounting.review.resolve')}
          onPress={() =>
            navigation.navigate('ResolveReviewItem', { reviewItemId: id, amountOre, payerName })
          }
        />
      </RequiresAccess>
    </Card>
  );
}

export function ReviewItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listReviewItemsEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="cards"
        renderItem={(item) => <ReviewCard {...item} />}
        empty={{
          icon: ListChecks,
          title: t('accounting.review.empty'),
          message: t('accounting.review.emptyHint'),
        }}
      />
    </Screen>
  );
}

export function ResolveReviewItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { reviewItemId, amountOre, payerName } = useRouteParams<'ResolveReviewItem'>();
  const closeAfterSave = useCloseAfterSave();
  const resolveItem = useEndpointMutation(resolveReviewItemEndpoint);
  const form = useZodForm(resolveReviewItemEndpoint.input, { reviewItemId, note: '' });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(resolveItem(values))}
    >
      <ListGroup>
        <ListRow icon={Landmark} title={formatAmount(amountOre)} subtitle={payerName} />
      </ListGroup>
      <TextField
        control={form.control}
        name="note"
        label={t('accounting.review.note')}
        hint={t('accounting.review.noteHint')}
      />
    </FormScreen>
  );
}
