import { setModuleEnabledEndpoint } from '@brf/contract/core/associations';
import { moduleNameSchema, type ModuleName } from '@brf/contract/protocol/module-names';
import { listOpenRecordsEndpoint } from '@brf/contract/workflows/module-settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context.tsx';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useMembership } from '../../api/session-context.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { Text } from '../../ui/content/text.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';

export function ModulesScreen(): ReactNode {
  const { t } = useTranslation();
  const { association } = useMembership();
  const setModuleEnabled = useEndpointMutation(setModuleEnabledEndpoint);
  const apiClient = useApiClient();
  const [blockedMessage, setBlockedMessage] = useState<string | null>(null);
  const { confirmAction } = useFeedback();

  async function confirmDisabling(module: ModuleName): Promise<boolean> {
    const confirmLabel = t('moduleSettings.turnOff');
    const records = await apiClient.callEndpoint(listOpenRecordsEndpoint, { module });
    const blockingRecords = records.filter(({ isBlocking }) => isBlocking);
    const recordList = (blockingRecords.length > 0 ? blockingRecords : records)
      .map(
        ({ kind, recordCount }) =>
          `${t(getLabelKey(`moduleSettings.openRecords.${kind}`))}: ${recordCount}`,
      )
      .join('\n');
    const name = t(`associations.moduleNames.${module}`);
    if (blockingRecords.length > 0) {
      setBlockedMessage(t('moduleSettings.blockedHint', { name, recordList }));
      return false;
    }
    return (
      records.length === 0 ||
      confirmAction({
        title: t('moduleSettings.disableQuestion', { name }),
        message: t('moduleSettings.disableHint', { recordList }),
        confirmLabel,
      })
    );
  }

  async function changeModule(module: ModuleName, isEnabled: boolean): Promise<void> {
    if (isEnabled || (await confirmDisabling(module))) {
      await setModuleEnabled({ module, isEnabled });
    }
  }

  return (
    <ScrollScreen>
      <Text colour="textMuted">{t('moduleSettings.modulesHint')}</Text>
      <ListGroup>
        {moduleNameSchema.options.map((module) => (
          <SwitchRow
            key={module}
            title={t(`associations.moduleNames.${module}`)}
            subtitle={t(`moduleSettings.moduleDescriptions.${module}`)}
            value={association.enabledModules.includes(module)}
            onChange={(isEnabled) => changeModule(module, isEnabled)}
          />
        ))}
      </ListGroup>
      {blockedMessage !== null && (
        <Sheet title={t('moduleSettings.blockedTitle')} onClose={() => setBlockedMessage(null)}>
          <Text>{blockedMessage}</Text>
        </Sheet>
      )}
    </ScrollScreen>
  );
}
