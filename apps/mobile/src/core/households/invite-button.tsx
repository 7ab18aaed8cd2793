import type { IssuedInvite } from '@brf/contract/core/households';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../api/session-context.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { useAction } from '../../ui/buttons/use-action.ts';
import { Text } from '../../ui/content/text.tsx';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { Sheet } from '../../ui/screens/sheet.tsx';

export function InviteSheet({
  title,
  invite,
  onClose,
}: {
  title?: string;
  invite: IssuedInvite;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const { association } = useMembership();
  const message = t('households.inviteMessage', { ...invite, associationName: association.name });
  const share = useAction(() => system.shareText(message));
  return (
    <Sheet
      title={title ?? t('households.inviteCode')}
      onClose={onClose}
      isSharing={share.isPending}
    >
      <Text variant="code" align="center" selectable>
        {invite.code}
      </Text>
      <Text colour="textMuted" align="center">
        {t('households.inviteHint')}
      </Text>
      <Button label={t('common.share')} icon={Share} onPress={share.runAction} />
    </Sheet>
  );
}

interface InviteButtonProps {
  label: string;
  createInvite: (id: string) => Promise<IssuedInvite>;
}

/** Creates an invite and shows its code. */
export function InviteButton({ label, createInvite }: InviteButtonProps): ReactNode {
  const [invite, setInvite] = useState<IssuedInvite | null>(null);

  const { submitRecord } = useNewRecord({
    createRecord: async (_values, id) => setInvite(await createInvite(id)),
  });

  return (
    <>
      <Button label={label} onPress={submitRecord} requiresConnection />
      {invite && <InviteSheet invite={invite} onClose={() => setInvite(null)} />}
    </>
  );
}
