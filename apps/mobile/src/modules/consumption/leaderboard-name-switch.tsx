import {
  getLeaderboardNameEndpoint,
  setLeaderboardNameEndpoint,
} from '@brf/contract/modules/consumption';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess, useIsModuleEnabled } from '../../api/session-context.ts';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';

/** A row for a `ListGroup`. It renders nothing without a household or while the module is disabled. */
export function LeaderboardNameSwitch(): ReactNode {
  const { t } = useTranslation();
  const isInOwnerHousehold = useHasAccess('owner_household');
  const isAvailable = useIsModuleEnabled('consumption') && isInOwnerHousehold;
  const { data } = useEndpointQuery(getLeaderboardNameEndpoint, {}, { enabled: isAvailable });
  const setLeaderboardName = useEndpointMutation(setLeaderboardNameEndpoint);
  if (!isAvailable || data === undefined) {
    return null;
  }
  return (
    <SwitchRow
      title={t('consumption.showName')}
      subtitle={t('consumption.showNameHint')}
      value={data.isShown}

      onChange={(isShown) => setLeaderboardName({ isShown })}
    />
  );
}
