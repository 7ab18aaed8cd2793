import {
  editableRelationSchema,
  getApartmentRegisterEndpoint,
  type RegisterEntry,
} from '@brf/contract/core/registers';
import { formatNumber } from '@brf/contract/values/numbers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

export function EntryRow({ entry }: { entry: RegisterEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateRange } = useFormatters();
  const canManage = useHasAccess('manage_registers');
  const { id: entryId, name, relation, effectiveShare, entryDate, exitDate } = entry;
  const isEditable = canManage && editableRelationSchema.safeParse(relation).success;
  const period =
    exitDate === null
      ? t('registers.from', { date: formatDate(entryDate) })
      : formatDateRange(entryDate, exitDate);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        t(getLabelKey(`registers.relations.${relation}`)),
        effectiveShare === null ? undefined : `${formatNumber(effectiveShare, 2)}\u00A0%`,
        period,
        entry.isProtected ? t('registers.protectedIdentity') : undefined,
      )}
      onPress={isEditable ? () => navigation.navigate('RegisterEntry', { entryId }) : undefined}
    />
  );
}

function EntriesSection({
  title,
  entries,
  householdId,
}: {
  title: string;
  entries: RegisterEntry[];
  householdId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_registers');
  const addAction = canManage
    ? {
        label: t('registers.addPerson'),
        onPress: () => navigation.navigate('NewRegisterEntry', { householdId }),
      }
    : undefined;
  return (
    <Section title={title} action={addAction}>
      {entries.length === 0 ? (
        <Caption>{t('registers.noEntries')}</Caption>
      ) : (
        <ListGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

/** The persons of the apartment's current and future households, for the board and the auditor. */
export function ApartmentPersonsSections({ apartmentId }: { apartmentId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useEndpointQuery(getApartmentRegisterEndpoint, { apartmentId });
  return (
    <QueryView query={query}>
      {({ households, entries }) =>
        households.map(({ id, startsOn }, index) => (
          <EntriesSection
            key={id}
            title={
              index === 0
                ? t('registers.persons')
                : t('registers.nextPersons', { date: formatDate(startsOn) })
            }
            entries={entries.filter(({ householdId }) => householdId === id)}
            householdId={id}
          />
        ))
      }
    </QueryView>
  );
}
