import { redeemInviteEndpoint } from '@brf/contract/core/households';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useMembership } from '../../api/session-context.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Text } from '../../ui/content/text.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { InviteFields, type InviteValues } from './invite-fields.tsx';
import { OwnJoinRequestNotices } from './join-requests.tsx';

export function JoinScreen(): ReactNode {
  const { t } = useTranslation();

  const { closeScreen } = useScreenExit();
  const membership = useMembership();
  const code = useRouteParams<'Join'>()?.code ?? '';
  const redeemInvite = useEndpointMutation(redeemInviteEndpoint);
  const form = useZodForm(redeemInviteEndpoint.input, { code, apartmentNumber: '' });

  async function joinHousehold(values: InviteValues): Promise<void> {
    const { membershipId } = await redeemInvite(values);
    // A new membership resets navigation to Home.
    if (membershipId === membership.id) {
      closeScreen();
    }
  }

  return (
    <FormScreen form={form} submitLabel={t('households.join')} onSubmit={joinHousehold}>
      <OwnJoinRequestNotices />
      <Text colour="textMuted">{t('households.joinMessage')}</Text>
      <InviteFields control={form.control} />
    </FormScreen>
  );
}
