import {
  movePaymentEndpoint,
  resolutionSchema,
  resolveReviewItemsEndpoint,
  type Payment,
} from '@brf/contract/workflows/accounting/payments';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Section } from '../../../ui/content/section.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../../ui/form/use-new-record.ts';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { AccountRow } from '../household-accounts/account-row.tsx';

/** The ways to resolve a payment that needs review. */
export function ReviewActions({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeAfterSave = useCloseAfterSave();
  const movePayment = useEndpointMutation(movePaymentEndpoint);
  const resolveItems = useEndpointMutation(resolveReviewItemsEndpoint);
  const source = { paymentId: payment.id, amountOre: payment.amountOre, fromInvoiceId: null };
  const { submitRecord: moveToHousehold } = useNewRecord<string>({
    createRecord: (householdId, id) =>
      closeAfterSave(movePayment({ ...source, id, householdId, toInvoiceId: null })),
  });
  return (
    <>
      <Section
        title={t(
          payment.isOutgoing ? 'accounting.review.whoseReversal' : 'accounting.review.whoPaid',
        )}
      >
        <ListGroup>
          {payment.suggestions.map((account) => (
            <AccountRow
              key={account.id}
              account={account}
              onPress={() => moveToHousehold(account.id)}
            />
          ))}
          <ListRow
            title={t('accounting.review.chooseOrSplit')}
            onPress={() => navigation.navigate('MovePayment', source)}
          />
        </ListGroup>
      </Section>
      <Section title={t('accounting.review.noHousehold')}>
        {resolutionSchema.options.map((resolution) => (
          <Button
            key={resolution}
            variant="secondary"
            label={t(`accounting.review.resolutions.${resolution}`)}
            onPress={() => closeAfterSave(resolveItems({ paymentIds: [payment.id], resolution }))}
            requiresConnection
          />
        ))}
      </Section>
    </>
  );
}
