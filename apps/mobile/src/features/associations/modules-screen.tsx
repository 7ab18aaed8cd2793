import { setModuleEnabledEndpoint } from '@brf/contract/associations';
import { moduleNameSchema, type ModuleName } from '@brf/contract/modules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useMembership } from '../../api/session-context.ts';
import { ListGroup } from '../../ui/list-row.tsx';
import { ScrollScreen } from '../../ui/scroll-screen.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useFeedback } from '../../ui/use-feedback.ts';

export function ModulesScreen(): ReactNode {
  const { t } = useTranslation();
  const { association } = useMembership();
  const setModuleEnabled = useEndpointMutation(setModuleEnabledEndpoint);
  const { confirmAction } = useFeedback();

  async function changeModule(module: ModuleName, isEnabled: boolean): Promise<void> {
    const revokesGuestAccess = module === 'locks' && !isEnabled;
    const confirmation = {
      title: t('associations.disableLocksQuestion'),
      confirmLabel: t('common.continue'),
    };
    if (!revokesGuestAccess || (await confirmAction(confirmation))) {
      await setModuleEnabled({ module, isEnabled });
    }
  }

  return (
    <ScrollScreen>
      <Text colour="textMuted">{t('associations.modulesHint')}</Text>
      <ListGroup>
        {moduleNameSchema.options.map((module) => (
          <SwitchRow
            key={module}
            title={t(`associations.moduleNames.${module}`)}
            subtitle={t(`associations.moduleDescriptions.${module}`)}
            value={association.enabledModules.includes(module)}
            onChange={(isEnabled) => changeModule(module, isEnabled)}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
