import { setWaitlistEntryEndpoint, type TimeRange } from '@brf/contract/modules/bookings';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { useBookingFormatters } from './use-booking-formatters.ts';

interface WaitlistEntry extends TimeRange {
  resourceId: string;
  resourceName: string;
}

export function WaitlistSection({ entries }: { entries: WaitlistEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useBookingFormatters();
  const setWaitlistEntry = useEndpointMutation(setWaitlistEntryEndpoint);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={t('bookings.waitlist')}>
      <ListGroup>
        {entries.map(({ resourceName, ...entry }) => (
          <ListRow
            key={`${entry.resourceId} ${entry.startsAt} ${entry.endsAt}`}
            icon={Bell}
            tone="neutral"
            title={resourceName}
            subtitle={formatRange(entry)}
            trailing={
              <IconButton
                icon={X}
                label={`${t('bookings.leaveWaitlist')}: ${resourceName}, ${formatRange(entry)}`}
                onPress={() => setWaitlistEntry({ ...entry, isWaitlisted: false })}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
