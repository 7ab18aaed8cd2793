import { redeemInviteEndpoint } from '@brf/contract/core/households';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../api/mutations.ts';
import { useSession, useSignOut } from '../api/session-context.ts';
import { MembershipList } from '../core/accounts/membership-list.tsx';
import { StepHeading } from '../core/accounts/step-heading.tsx';
import { InviteFields } from '../core/households/invite-fields.tsx';
import { OwnJoinRequestNotices } from '../core/households/join-requests.tsx';
import type { LinkQueue } from '../navigation/link-queue.ts';
import { Button } from '../ui/buttons/button.tsx';
import { TextButton } from '../ui/buttons/text-button.tsx';
import { Section } from '../ui/content/section.tsx';
import { Text } from '../ui/content/text.tsx';
import { useZodForm } from '../ui/form/use-zod-form.ts';
import { ScrollScreen } from '../ui/screens/scroll-screen.tsx';
import { PrivacyButton } from '../workflows/personal-data/privacy-button.tsx';

function JoinedHomes(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading
        icon={KeyRound}
        title={t('households.joinedTitle')}
        message={t('households.joinedMessage')}
      />
      <MembershipList />
      <Section title={t('households.joinAnother')}>
        <Text colour="textMuted">{t('households.joinMessage')}</Text>
      </Section>
    </>
  );
}

/** Shown while the session has no active membership. An invite link fills in the code. */
export function FirstJoinScreen({ linkQueue }: { linkQueue: LinkQueue }): ReactNode {
  const { t } = useTranslation();
  const { memberships } = useSession();
  const signOut = useSignOut();
  const redeemInvite = useEndpointMutation(redeemInviteEndpoint);
  const { control, handleSubmit, setValue } = useZodForm(redeemInviteEndpoint.input, {
    code: '',
    apartmentNumber: '',
  });

  useEffect(() => {
    function fillCode(url: string | null): void {
      const code = url?.match(/join\?code=([\w-]+)/)?.[1];
      if (code !== undefined) {
        setValue('code', code);
      }
    }
    fillCode(linkQueue.takePendingUrl());
    return linkQueue.subscribe(fillCode);
  }, [linkQueue, setValue]);

  return (
    <ScrollScreen
      footer={
        <Button
          label={t('households.join')}
          onPress={handleSubmit(redeemInvite)}
          requiresConnection
        />
      }
    >
      {memberships.length === 0 ? (
        <StepHeading
          icon={KeyRound}
          title={t('households.joinTitle')}
          message={t('households.joinMessage')}
        />
      ) : (
        <JoinedHomes />
      )}
      <OwnJoinRequestNotices />
      <InviteFields control={control} />
      <PrivacyButton />
      <TextButton label={t('accounts.signOut')} onPress={signOut} />
    </ScrollScreen>
  );
}
