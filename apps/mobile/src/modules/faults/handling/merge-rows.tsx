import { isFaultOpen, listFaultQueueEndpoint, type Fault } from '@brf/contract/modules/faults';
import { mergeFaultEndpoint, undoFaultMergeEndpoint } from '@brf/contract/modules/faults/handling';
import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Merge from 'lucide-react-native/icons/merge';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { usePagedQuery } from '../../../api/queries.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useAction } from '../../../ui/buttons/use-action.ts';
import { useFeedback } from '../../../ui/feedback/use-feedback.ts';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { SearchSheet } from '../../../ui/screens/search-sheet.tsx';
import { formatLocation } from '../fault-row.tsx';

const PREVIEW_LENGTH = 100;

interface TargetFaultSheetProps {
  duplicateId: string;
  onChoose: (targetFault: Fault) => void;
  onClose: () => void;
}

function TargetFaultSheet({ duplicateId, ...props }: TargetFaultSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listFaultQueueEndpoint, { search, excludedFaultId: duplicateId });
  return (
    <SearchSheet
      {...props}
      title={t('faults.chooseTargetFault')}
      query={query}
      onSearch={setSearch}
      describeItem={(fault) => ({
        title: joinDetails(
          t(getLabelKey(`faults.categories.${fault.category}`)),
          formatLocation(t, fault),
        ),
        subtitle: fault.description.slice(0, PREVIEW_LENGTH),
      })}
    />
  );
}

export function MergeRows({ fault }: { fault: Fault }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const [isChoosing, setIsChoosing] = useState(false);
  const mergeFault = useEndpointMutation(mergeFaultEndpoint);
  const undoMerge = useEndpointMutation(undoFaultMergeEndpoint);
  const merge = useAction(async (targetFault: Fault) => {
    const isConfirmed = await confirmAction({
      title: t('faults.merge'),
      message: t('faults.mergeQuestion', { location: formatLocation(t, targetFault) }),
      confirmLabel: t('faults.confirmMerge'),
    });
    if (isConfirmed) {
      await mergeFault({ faultId: fault.id, targetFaultId: targetFault.id });
    }
  });
  if (!isFaultOpen(fault) && !fault.isMerged && fault.duplicateIds.length === 0) {
    return null;
  }

  return (
    <ListGroup>
      {isFaultOpen(fault) && (
        <ListRow icon={Merge} title={t('faults.merge')} onPress={() => setIsChoosing(true)} />
      )}
      {fault.isMerged && (
        <ListRow
          icon={Undo2}
          title={t('faults.undoMerge')}
          onPress={() => undoMerge({ faultId: fault.id })}
        />
      )}
      {fault.duplicateIds.map((faultId, index) => (
        <ListRow
          key={faultId}
          icon={Copy}
          title={t('faults.duplicate', { number: index + 1 })}
          onPress={() => navigation.dispatch(StackActions.push('Fault', { faultId }))}
        />
      ))}
      {isChoosing && (
        <TargetFaultSheet
          duplicateId={fault.id}
          onChoose={merge.runAction}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ListGroup>
  );
}
