import {
  getVotingListEndpoint,
  proxyFieldsSchema,
  proxyRelationSchema,
  recordProxyEndpoint,
} from '@brf/contract/modules/meetings/attendance';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Text } from '../../../ui/content/text.tsx';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { SwitchField } from '../../../ui/form/switch-field.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { SearchSheet } from '../../../ui/screens/search-sheet.tsx';
import {
  formatApartments,
  formatMemberName,
  formatOwnerNames,
  matchesSearch,
} from '../member-texts.ts';
import { useLocalPages } from '../use-local-pages.ts';

const formSchema = proxyFieldsSchema.extend({ hasSeenPaper: z.boolean() });

interface MemberChoice {
  id: string;
  name: string;
  apartmentNumbers: string[];
}

interface MemberSheetProps {
  meetingId: string;
  onChoose: (member: MemberChoice) => void;
  onClose: () => void;
}

/** Lists the owners on the meeting day. */
function MemberSheet({ meetingId, onChoose, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useEndpointQuery(getVotingListEndpoint, { meetingId });
  const members = query.data?.votes
    .flatMap(({ owners, apartmentNumbers }) =>
      owners.map(({ entryId, name }) => ({
        id: entryId,
        name: formatMemberName(t, name),
        apartmentNumbers,
      })),
    )
    .filter(({ name, apartmentNumbers }) => matchesSearch([name, ...apartmentNumbers], search));
  const pagedQuery = useLocalPages(query, members);
  return (
    <SearchSheet
      title={t('meetings.proxy.chooseMember')}
      query={pagedQuery}
      describeItem={({ name, apartmentNumbers }) => ({
        title: name,
        subtitle: formatApartments(t, apartmentNumbers),
      })}
      onSearch={setSearch}
      onChoose={onChoose}
      onClose={onClose}
    />
  );
}

export function ProxyScreen(): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const { meetingId, entryId } = useRouteParams<'MeetingProxy'>();
  const closeAfterSave = useCloseAfterSave();
  const recordProxy = useEndpointMutation(recordProxyEndpoint);
  const { data: votingList } = useEndpointQuery(getVotingListEndpoint, { meetingId });
  const [isChoosingMember, setIsChoosingMember] = useState(false);
  const form = useZodForm(formSchema, {
    relation: 'member',
    holderEntryId: null,
    holderName: '',
    signedOn: getToday(),
    hasSeenPaper: false,
  });
  const { control } = form;
  const [relation, holderEntryId, hasSeenPaper] = useWatch({
    control,
    name: ['relation', 'holderEntryId', 'hasSeenPaper'],
  });
  const vote = votingList?.votes.find(({ id }) => id === entryId);
  const holder = votingList?.votes
    .flatMap(({ owners }) => owners)
    .find((owner) => owner.entryId === holderEntryId);

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      isSubmitDisabled={!hasSeenPaper}
      onSubmit={(values) =>
        closeAfterSave(recordProxy({ ...proxyFieldsSchema.parse(values), meetingId, entryId }))
      }
    >
      {vote && (
        <Text variant="heading">
          {t('meetings.proxy.represents', { name: formatOwnerNames(t, vote) })}
        </Text>
      )}
      <ChoiceField
        control={control}
        name="relation"
        label={t('meetings.proxy.relation')}
        options={proxyRelationSchema.options.map((value) => ({
          value,
          label: t(`meetings.proxy.relations.${value}`),
        }))}
      />
      {relation === 'member' ? (
        <ListGroup>
          <ListRow
            icon={UserRound}
            title={holder ? formatMemberName(t, holder.name) : t('meetings.proxy.chooseMember')}
            onPress={() => setIsChoosingMember(true)}
          />
        </ListGroup>
      ) : (
        <TextField
          control={control}
          name="holderName"
          label={t('meetings.proxy.name')}
          autoCapitalize="words"
        />
      )}
      <DateTimeField
        control={control}
        name="signedOn"
        mode="date"
        maxDate={getToday()}
        label={t('meetings.proxy.signedOn')}
      />
      <SwitchField
        control={control}
        name="hasSeenPaper"
        label={t('meetings.proxy.hasSeenPaper')}
        hint={t('meetings.proxy.paperHint')}
      />
      {isChoosingMember && (
        <MemberSheet
          meetingId={meetingId}
          onChoose={({ id }) => form.setValue('holderEntryId', id, { shouldDirty: true })}
          onClose={() => setIsChoosingMember(false)}
        />
      )}
    </FormScreen>
  );
}
