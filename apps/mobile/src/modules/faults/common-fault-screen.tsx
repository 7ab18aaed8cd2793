import { getCommonFaultEndpoint } from '@brf/contract/modules/faults';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ScreenLoader, ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { CommonFaultCard } from './common-fault-card.tsx';

export function CommonFaultScreen(): ReactNode {
  const { faultId } = useRouteParams<'CommonFault'>();
  const query = useEndpointQuery(getCommonFaultEndpoint, { faultId });
  return (
    <ScreenLoader query={query}>
      {(fault) => (
        <ScrollScreen>
          <CommonFaultCard fault={fault} />
        </ScrollScreen>
      )}
    </ScreenLoader>
  );
}
