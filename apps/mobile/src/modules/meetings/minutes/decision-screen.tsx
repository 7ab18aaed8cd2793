import {
  decisionFieldsSchema,
  getMeetingEndpoint,
  majoritySchema,
  recordMeetingDecisionEndpoint,
  type AgendaItem,
} from '@brf/contract/modules/meetings';
import { getVotingListEndpoint } from '@brf/contract/modules/meetings/attendance';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Text } from '../../../ui/content/text.tsx';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { VersionedFormLoader } from '../../../ui/form/form-loader.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { createIntegerFieldSchema, IntegerField } from '../../../ui/form/number-fields.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { RemovedItemScreen } from '../removed-item-screen.tsx';
import { MajorityNotice } from './decision-summary.tsx';

const countSchema = createIntegerFieldSchema(decisionFieldsSchema.shape.yesCount);
const countsSchema = z.object({
  yesCount: countSchema,
  noCount: countSchema,
  abstentionCount: countSchema,
});
const formSchema = decisionFieldsSchema.extend(countsSchema.shape);

function DecisionForm({ meetingId, item }: { meetingId: string; item: AgendaItem }): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const recordDecision = useEndpointMutation(recordMeetingDecisionEndpoint);
  const { data: votingList } = useEndpointQuery(getVotingListEndpoint, { meetingId });
  const { id: itemId, version, decision } = item;
  const form = useZodForm(formSchema, {
    text: decision?.text ?? '',
    isCounted: decision?.isCounted ?? false,
    majority: majoritySchema.catch('simple').parse(decision?.majority),
    yesCount: String(decision?.yesCount ?? 0),
    noCount: String(decision?.noCount ?? 0),
    abstentionCount: String(decision?.abstentionCount ?? 0),
  });
  const { control } = form;
  const { isCounted, majority, ...otherValues } = useWatch({ control });
  const counts = countsSchema.safeParse(otherValues).data;

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(fields) =>
        closeAfterSave(recordDecision({ ...fields, meetingId, itemId, version }))
      }
      footerNote={
        isCounted &&
        majority &&
        counts &&
        votingList && (
          <MajorityNotice
            majority={majority}
            counts={{ ...counts, totalCount: votingList.totalCount }}
          />
        )
      }
    >
      <Text variant="heading">{item.title}</Text>
      <TextField control={control} name="text" label={t('meetings.decision.text')} multiline />
      <ChoiceField
        control={control}
        name="isCounted"
        label={t('meetings.decision.method')}
        hint={votingList && t('meetings.checkIn.present', { count: votingList.presentCount })}
        options={[
          { value: false, label: t('meetings.byAcclamation') },
          { value: true, label: t('meetings.decision.counted') },
        ]}
      />
      {(isCounted || counts === undefined) && (
        <>
          <ChoiceField
            control={control}
            name="majority"
            label={t('meetings.decision.majority')}
            options={majoritySchema.options.map((value) => ({
              value,
              label: t(`meetings.majorities.${value}`),
            }))}
          />
          <IntegerField control={control} name="yesCount" label={t('meetings.decision.yes')} />
          <IntegerField control={control} name="noCount" label={t('meetings.decision.no')} />
          <IntegerField
            control={control}
            name="abstentionCount"
            label={t('meetings.decision.abstentions')}
          />
        </>
      )}
    </FormScreen>
  );
}

export function MeetingDecisionScreen(): ReactNode {
  const { meetingId, itemId } = useRouteParams<'MeetingDecision'>();
  const query = useEndpointQuery(getMeetingEndpoint, { meetingId });
  return (
    <VersionedFormLoader query={query}>
      {({ items }) => {
        const item = items.find(({ id }) => id === itemId);
        return item === undefined ? (
          <RemovedItemScreen />
        ) : (
          <DecisionForm meetingId={meetingId} item={item} />
        );
      }}
    </VersionedFormLoader>
  );
}
