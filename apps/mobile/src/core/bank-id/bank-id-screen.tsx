import {
  getBankIdLinkEndpoint,
  linkBankIdEndpoint,
  unlinkBankIdEndpoint,
} from '@brf/contract/core/bank-id';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { useBankId } from './use-bank-id.ts';

export function BankIdScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatLocalDate } = useFormatters();
  const query = useEndpointQuery(getBankIdLinkEndpoint, {});
  const startBankId = useBankId(useEndpointMutation(linkBankIdEndpoint));
  const unlinkBankId = useEndpointMutation(unlinkBankIdEndpoint);
  return (
    <QueryScreen
      query={query}
      renderFooter={({ isAvailable, isSessionVerified, linkedAt }) =>
        isAvailable &&
        !isSessionVerified && (
          <Button
            label={t(linkedAt === null ? 'bankId.link' : 'bankId.identify')}
            onPress={startBankId}
            requiresConnection
          />
        )
      }
    >
      {({ isAvailable, linkedAt, canUnlink }) => (
        <>
          <EmptyState
            icon={ShieldCheck}
            title={
              linkedAt === null
                ? t('bankId.notLinked')
                : t('bankId.linkedOn', { date: formatLocalDate(linkedAt) })
            }
            message={t(isAvailable ? 'bankId.hint' : 'errors.BANK_ID_UNAVAILABLE')}
          />
          {canUnlink && (
            <ConfirmationButton
              variant="danger"
              label={t('bankId.unlink')}
              question={t('bankId.unlinkQuestion')}
              message={t('bankId.unlinkHint')}
              onConfirm={() => unlinkBankId({})}
            />
          )}
          {linkedAt !== null && !canUnlink && <Caption>{t('bankId.resetHint')}</Caption>}
        </>
      )}
    </QueryScreen>
  );
}
