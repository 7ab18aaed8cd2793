import { isFaultOpen, type Fault } from '@brf/contract/modules/faults';
import {
  endFaultForwardingEndpoint,
  forwardFaultEndpoint,
} from '@brf/contract/modules/faults/handling';
import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { ActionMenu, type MenuAction } from '../../../ui/buttons/action-menu.tsx';
import { useFeedback } from '../../../ui/feedback/use-feedback.ts';
import { ListRow } from '../../../ui/lists/list-row.tsx';

export function ContractorRow({ fault }: { fault: Fault }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const forwardFault = useEndpointMutation(forwardFaultEndpoint);
  const endForwarding = useEndpointMutation(endFaultForwardingEndpoint);
  const { id: faultId, contractor } = fault;
  if (contractor === null) {
    return (
      <ListRow
        icon={Truck}
        title={t('faults.forward')}
        onPress={() => navigation.navigate('ForwardFault', { faultId })}
      />
    );
  }

  const { name, email } = contractor;
  const resendAction: MenuAction = {
    label: t('faults.resendLink'),
    icon: Send,
    async onPress() {
      await forwardFault({ faultId, name, email });
      showSuccess(t('faults.forwarded'));
    },
  };
  const endAction: MenuAction = {
    label: t('faults.endForwarding'),
    icon: Undo2,
    confirmation: t('faults.endForwardingQuestion', { name }),
    onPress: () => endForwarding({ faultId }),
  };
  const actions = isFaultOpen(fault) ? [resendAction, endAction] : [endAction];
  return (
    <ListRow
      icon={Truck}
      title={name}
      subtitle={email}
      trailing={<ActionMenu title={t('faults.contractor')} actions={actions} />}
    />
  );
}
