import { createPersonalInviteEndpoint } from '@brf/contract/core/registers';
import {
  inviteBuyersEndpoint,
  type ApartmentTransfer,
} from '@brf/contract/modules/applications/apartment-transfers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { InviteButton } from '../../../core/households/invite-button.tsx';
import { Button } from '../../../ui/buttons/button.tsx';
import { Section } from '../../../ui/content/section.tsx';
import { Caption } from '../../../ui/content/text.tsx';

/** Renders nothing once every buyer has an account. */
export function BuyerInvites({ transfer }: { transfer: ApartmentTransfer }): ReactNode {
  const { t } = useTranslation();
  const inviteBuyers = useEndpointMutation(inviteBuyersEndpoint);
  const createInvite = useEndpointMutation(createPersonalInviteEndpoint);
  const buyers = transfer.buyers.filter(({ hasAccount }) => !hasAccount);
  if (buyers.length === 0) {
    return null;
  }
  return (
    <Section title={t('apartmentTransfers.steps.welcome')}>
      {buyers.some(({ hasEmail, isInvited }) => hasEmail && !isInvited) && (
        <Button
          label={t('apartmentTransfers.inviteByMail')}
          onPress={() => inviteBuyers({ transferId: transfer.id })}
          requiresConnection
        />
      )}
      {buyers.map(({ entryId, name, hasEmail, isInvited }) =>
        hasEmail ? (
          <Caption key={entryId}>
            {t(isInvited ? 'apartmentTransfers.invited' : 'apartmentTransfers.notInvited', {
              name,
            })}
          </Caption>
        ) : (
          <InviteButton
            key={entryId}
            label={t('apartmentTransfers.inviteByCode', { name })}
            createInvite={(id) => createInvite({ id, entryId })}
          />
        ),
      )}
    </Section>
  );
}
