import { setModuleEnabledEndpoint } from '@brf/contract/associations';
import { moduleNameSchema } from '@brf/contract/modules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useMembership } from '../../api/session-context.ts';
import { ListGroup } from '../../ui/list-row.tsx';
import { ScrollScreen } from '../../ui/scroll-screen.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { Text } from '../../ui/text.tsx';

export function ModulesScreen(): ReactNode {
  const { t } = useTranslation();
  const { association } = useMembership();
  const setModuleEnabled = useEndpointMutation(setModuleEnabledEndpoint);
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
            onChange={(isEnabled) => setModuleEnabled({ module, isEnabled })}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
