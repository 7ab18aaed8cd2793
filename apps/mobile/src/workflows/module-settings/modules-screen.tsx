import { setModuleEnabledEndpoint } from '@brf/contract/core/associations';
import { moduleNameSchema, type ModuleName } from '@brf/contract/protocol/module-names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useMembership } from '../../api/session-context.ts';
import { Text } from '../../ui/content/text.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';

export function ModulesScreen(): ReactNode {
  const { t } = useTranslation();
  const { association } = useMembership();
  const setModuleEnabled = useEndpointMutation(setModuleEnabledEndpoint);
  const { confirmAction } = useFeedback();

  async function changeModule(module: ModuleName, isEnabled: boolean): Promise<void> {
    const revokesGuestAccess = module === 'locks' && !isEnabled;
    const confirmation = {
      title: t('moduleSettings.disableLocksQuestion'),
      confirmLabel: t('common.continue'),
    };
    if (!revokesGuestAccess || (await confirmAction(confirmation))) {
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
    </ScrollScreen>
  );
}
