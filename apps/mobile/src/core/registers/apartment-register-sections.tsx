import {
  downloadApartmentExtractEndpoint,
  editableRelationSchema,
  getApartmentRegisterEndpoint,
  type Pledge,
  type RegisterEntry,
} from '@brf/contract/core/registers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { formatDecimal } from '../../ui/form/number-fields.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { useOpenFile } from '../files/use-open-file.ts';

function EntryRow({ entry }: { entry: RegisterEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const canManage = useHasAccess('manage_registers');
  const { id: entryId, name, relation, effectiveShare, entryDate, exitDate } = entry;
  const isEditable = canManage && editableRelationSchema.safeParse(relation).success;
  const period =
    exitDate === null
      ? t('registers.from', { date: formatDate(entryDate) })
      : `${formatDate(entryDate)} – ${formatDate(exitDate)}`;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        t(getLabelKey(`registers.relations.${relation}`)),
        effectiveShare === null
          ? undefined
          : `${formatDecimal(Math.round(effectiveShare * 100) / 100)}\u00A0%`,
        period,
        entry.isProtected ? t('registers.protectedIdentity') : undefined,
      )}
      onPress={isEditable ? () => navigation.navigate('RegisterEntry', { entryId }) : undefined}
    />
  );
}

/** `householdId` is absent for households that have ended. */
function EntriesSection({
  title,
  entries,
  householdId,
}: {
  title: string;
  entries: RegisterEntry[];
  householdId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_registers');
  const addAction =
    canManage && householdId !== undefined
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

function PledgesSection({
  apartmentId,
  pledges,
}: {
  apartmentId: string;
  pledges: Pledge[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const canManage = useHasAccess('manage_registers');
  const addAction = {
    label: t('registers.addPledge'),
    onPress: () => navigation.navigate('NewPledge', { apartmentId }),
  };
  return (
    <Section title={t('registers.pledges')} action={canManage ? addAction : undefined}>
      {pledges.length === 0 ? (
        <Caption>{t('registers.noPledges')}</Caption>
      ) : (
        <ListGroup>
          {pledges.map(({ id: pledgeId, lender, reference, pledgedOn, releasedOn }) => (
            <ListRow
              key={pledgeId}
              title={lender}
              subtitle={joinDetails(
                reference,
                formatDate(pledgedOn),
                releasedOn && t('registers.released', { date: formatDate(releasedOn) }),
              )}
              onPress={
                canManage ? () => navigation.navigate('EditPledge', { pledgeId }) : undefined
              }
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

/** The apartment's persons and pledges, for the board and the auditor. */
export function ApartmentRegisterSections({ apartmentId }: { apartmentId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useEndpointQuery(getApartmentRegisterEndpoint, { apartmentId });
  const openExtract = useOpenFile(downloadApartmentExtractEndpoint);
  return (
    <QueryView query={query}>
      {({ households, entries, pledges }) => {
        const formerEntries = entries.filter(
          ({ householdId }) => !households.some(({ id }) => id === householdId),
        );
        return (
          <>
            {households.map(({ id, startsOn }, index) => (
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
            ))}
            {formerEntries.length > 0 && (
              <EntriesSection title={t('registers.otherPersons')} entries={formerEntries} />
            )}
            <PledgesSection apartmentId={apartmentId} pledges={pledges} />
            <Button
              variant="secondary"
              label={t('registers.extract')}
              onPress={() => openExtract({ apartmentId }, `${t('registers.extract')}.pdf`)}
              requiresConnection
            />
          </>
        );
      }}
    </QueryView>
  );
}
