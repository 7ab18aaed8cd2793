import { formatAmount } from '@brf/contract/values/money';
import {
  getPaymentEndpoint,
  reopenPaymentEndpoint,
  undoPaymentEndpoint,
  type Payment,
} from '@brf/contract/workflows/accounting/payments';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { RequiresAccess } from '../../../api/requires-access.tsx';
import { useHasAccess } from '../../../api/session-context.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../../ui/buttons/confirmation-button.tsx';
import { TextButton } from '../../../ui/buttons/text-button.tsx';
import { Badge } from '../../../ui/content/badge.tsx';
import { Section } from '../../../ui/content/section.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { Card, Row } from '../../../ui/layout.tsx';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../../ui/screens/scroll-screen.tsx';
import { ReviewActions } from './review-actions.tsx';

function PaymentCard({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { amountOre, reason, invoiceId, householdId, apartmentNumber } = payment;
  const rows = [
    { label: t('accounting.paidOn'), value: formatDate(payment.bookedOn) },
    { label: t('accounting.review.payer'), value: payment.payerName },
    { label: t('accounting.review.reference'), value: payment.reference },
    { label: t('accounting.review.note'), value: payment.note },
  ];
  return (
    <Card>
      <Row canWrap gap="sm" style={{ justifyContent: 'space-between' }}>
        <Text variant="heading">{formatAmount(payment.isOutgoing ? -amountOre : amountOre)}</Text>
        {reason !== null && (
          <Badge tone="warning" label={t(getLabelKey(`accounting.review.reasons.${reason}`))} />
        )}
      </Row>
      {rows
        .filter(({ value }) => value !== '')
        .map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      {householdId !== null && (
        <TextButton
          label={t('accounting.payments.showHousehold', { apartmentNumber })}
          onPress={() => navigation.navigate('HouseholdAccount', { householdId })}
        />
      )}
      {reason !== null && invoiceId !== null && (
        <TextButton
          label={t('accounting.review.showInvoice')}
          onPress={() => navigation.navigate('AssociationInvoice', { invoiceId })}
        />
      )}
    </Card>
  );
}

function AllocationsSection({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_finance');
  const hasCredit = payment.reason === null && payment.unallocatedOre > 0;
  const parts = [
    ...payment.allocations.map(({ invoiceId, invoiceNumber, amountOre }) => ({
      title: `${t('billing.invoice')} ${invoiceNumber}`,
      fromInvoiceId: invoiceId,
      amountOre,
    })),
    ...(hasCredit
      ? [{ title: t('billing.inCredit'), fromInvoiceId: null, amountOre: payment.unallocatedOre }]
      : []),
  ];
  if (parts.length === 0) {
    return null;
  }
  return (
    <Section title={t('accounting.payments.usedFor')}>
      <ListGroup>
        {parts.map(({ title, ...source }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={formatAmount(source.amountOre)}
            trailing={
              canManage && (
                <TextButton
                  label={t('accounting.payments.move')}
                  onPress={() =>
                    navigation.navigate('MovePayment', { ...source, paymentId: payment.id })
                  }
                />
              )
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function PaymentActions({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const undoPayment = useEndpointMutation(undoPaymentEndpoint);
  const reopenPayment = useEndpointMutation(reopenPaymentEndpoint);
  const { id: paymentId, reason } = payment;
  const isUnconfirmed =
    reason === 'possible_duplicate' ||
    (reason === 'household_moved' && payment.unallocatedOre === 0);
  const removePayment = (): Promise<unknown> => closeAfterSave(undoPayment({ paymentId }));
  return (
    <>
      {isUnconfirmed && (
        <>
          <Notice tone="warning" message={t(`accounting.review.hints.${reason}`)} />
          <Button
            label={t(`accounting.review.dismiss.${reason}`)}
            onPress={removePayment}
            requiresConnection
          />
        </>
      )}
      {reason !== null && payment.unallocatedOre !== 0 && <ReviewActions payment={payment} />}
      {payment.otherIncomeOre !== 0 && (
        <Button
          variant="secondary"
          label={t('accounting.payments.reopen')}
          onPress={() => reopenPayment({ paymentId })}
          requiresConnection
        />
      )}
      {payment.canUndo && !isUnconfirmed && (
        <ConfirmationButton
          variant="danger"
          label={t('accounting.payments.undo')}
          question={t('accounting.payments.undoQuestion')}
          message={t('accounting.payments.undoHint')}
          onConfirm={removePayment}
        />
      )}
    </>
  );
}

export function AssociationPaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { paymentId } = useRouteParams<'AssociationPayment'>();
  const query = useEndpointQuery(getPaymentEndpoint, { paymentId });
  return (
    <QueryScreen query={query}>
      {(payment) => (
        <>
          <PaymentCard payment={payment} />
          <AllocationsSection payment={payment} />
          <RequiresAccess access="manage_finance">
            <PaymentActions payment={payment} />
          </RequiresAccess>
          {payment.history.length > 1 && (
            <Section title={t('accounting.payments.history')}>
              <Card>
                {payment.history.map(({ id, date, title, amountOre }) => (
                  <DetailRow
                    key={id}
                    label={joinDetails(formatDate(date), title)}
                    value={formatAmount(amountOre)}
                  />
                ))}
              </Card>
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
