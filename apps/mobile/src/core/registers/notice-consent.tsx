import {
  getOwnNoticeConsentEndpoint,
  recordNoticeConsentEndpoint,
  setOwnNoticeConsentEndpoint,
  type RegisterEntry,
} from '@brf/contract/core/registers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useIsModuleEnabled } from '../../api/session-context.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { ListGroup } from '../../ui/lists/list-row.tsx';

interface ConsentSwitchProps {
  noticeConsentOn: string | null;
  /** Shown while there is no consent. */
  hint: string;
  onChange: (hasConsented: boolean) => Promise<unknown>;
}

function ConsentSwitch({ noticeConsentOn, hint, onChange }: ConsentSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ListGroup>
      <SwitchRow
        title={t('registers.noticeConsent')}
        subtitle={
          noticeConsentOn === null
            ? hint
            : t('registers.consentedOn', { date: formatDate(noticeConsentOn) })
        }
        value={noticeConsentOn !== null}
        onChange={onChange}
      />
    </ListGroup>
  );
}

export function OwnNoticeConsent(): ReactNode {
  const { t } = useTranslation();
  const { data } = useEndpointQuery(getOwnNoticeConsentEndpoint, {});
  const setConsent = useEndpointMutation(setOwnNoticeConsentEndpoint);
  if (!data?.isOwner) {
    return null;
  }
  return (
    <ConsentSwitch
      noticeConsentOn={data.noticeConsentOn}
      hint={t('registers.ownConsentHint')}
      onChange={(hasConsented) => setConsent({ hasConsented })}
    />
  );
}

export function EntryNoticeConsent({ entry }: { entry: RegisterEntry }): ReactNode {
  const { t } = useTranslation();
  const hasMeetings = useIsModuleEnabled('meetings');
  const recordConsent = useEndpointMutation(recordNoticeConsentEndpoint);
  if (!hasMeetings || entry.relation !== 'owner') {
    return null;
  }
  return (
    <ConsentSwitch
      noticeConsentOn={entry.noticeConsentOn}
      hint={t('registers.paperConsentHint')}
      onChange={(hasConsented) => recordConsent({ entryId: entry.id, hasConsented })}
    />
  );
}
