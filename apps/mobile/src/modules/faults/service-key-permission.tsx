import { setServiceKeyPermissionEndpoint, type Fault } from '@brf/contract/modules/faults';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useMembership } from '../../api/session-context.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';

/** The household decides. Staff can record a withdrawal, and a permission only on a staff report. */
export function ServiceKeyPermission({ fault }: { fault: Fault }): ReactNode {
  const { t } = useTranslation();
  const { householdId } = useMembership();
  const { confirmAction } = useFeedback();
  const setPermission = useEndpointMutation(setServiceKeyPermissionEndpoint);
  const { id: faultId, allowsServiceKey, isStaffReport } = fault;
  if (fault.householdId === householdId) {
    return (
      <ListGroup>
        <SwitchRow
          title={t('faults.allowServiceKey')}
          value={allowsServiceKey}
          onChange={(isAllowed) => setPermission({ faultId, allowsServiceKey: isAllowed })}
        />
      </ListGroup>
    );
  }

  const label = t(allowsServiceKey ? 'faults.recordWithdrawal' : 'faults.recordPermission');
  async function recordDecision(): Promise<void> {
    const message = t('faults.recordDecisionHint');
    if (await confirmAction({ title: label, message, confirmLabel: t('common.save') })) {
      await setPermission({ faultId, allowsServiceKey: !allowsServiceKey });
    }
  }
  return (
    <Notice
      icon={KeyRound}
      tone={allowsServiceKey ? 'primary' : 'warning'}
      message={t(allowsServiceKey ? 'faults.serviceKeyAllowed' : 'faults.serviceKeyRefused')}
      action={allowsServiceKey || isStaffReport ? { label, onPress: recordDecision } : undefined}
    />
  );
}
