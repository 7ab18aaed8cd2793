import {
  agendaItemFieldsSchema,
  createAgendaItemEndpoint,
  deleteAgendaItemEndpoint,
  getMeetingEndpoint,
  motionFieldsSchema,
  submitMotionEndpoint,
  updateAgendaItemEndpoint,
  type AgendaItemFields,
} from '@brf/contract/modules/meetings';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { TextSection } from '../../../ui/content/text-section.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { VersionedFormLoader } from '../../../ui/form/form-loader.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { RemovedItemScreen } from '../removed-item-screen.tsx';

const storedItemSchema = motionFieldsSchema.pick({ title: true });

function describeItem(storedFields: unknown): string {
  return storedItemSchema.parse(storedFields).title;
}

export function NewMotionScreen(): ReactNode {
  const { t } = useTranslation();
  const { meetingId } = useRouteParams<'NewMotion'>();
  const closeAfterSave = useCloseAfterSave(t('meetings.motionSubmitted'));
  const submitMotion = useEndpointMutation(submitMotionEndpoint);
  const deleteItem = useEndpointMutation(deleteAgendaItemEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<z.infer<typeof motionFieldsSchema>>({
    createRecord: (fields, id) => submitMotion({ ...fields, meetingId, id }),
    cancelRecord: (itemId) => deleteItem({ meetingId, itemId }),
    describeRecord: describeItem,
  });
  const form = useZodForm(motionFieldsSchema, { title: '', description: '' });
  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('meetings.sendMotion')}
      onSubmit={(fields) => closeAfterSave(submitRecord(fields))}
    >
      <TextField control={form.control} name="title" label={t('meetings.itemTitle')} />
      <TextField
        control={form.control}
        name="description"
        label={t('meetings.proposal')}
        hint={t('meetings.proposalHint')}
        multiline
      />
      <Notice message={t('meetings.motionHint')} />
    </FormScreen>
  );
}

interface ItemFormProps {
  defaultValues: AgendaItemFields;
  isTextFixed?: boolean;
  firstAttempt?: FirstAttempt;
  onSave: (fields: AgendaItemFields) => Promise<unknown>;
}

function ItemForm({
  defaultValues,
  isTextFixed = false,
  firstAttempt,
  onSave,
}: ItemFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(agendaItemFieldsSchema, defaultValues);
  const { control } = form;
  const [proposerName, reply] = useWatch({ control, name: ['proposerName', 'reply'] });
  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={(fields) => closeAfterSave(onSave(fields))}
    >
      {isTextFixed ? (
        <TextSection title={defaultValues.title} text={defaultValues.description} />
      ) : (
        <>
          <TextField control={control} name="title" label={t('meetings.itemTitle')} />
          <TextField
            control={control}
            name="description"
            label={t('meetings.proposal')}
            hint={t('meetings.itemHint')}
            multiline
          />
          <TextField
            control={control}
            name="proposerName"
            label={t('meetings.proposer')}
            hint={t('meetings.proposerHint')}
          />
        </>
      )}
      {(proposerName !== '' || reply !== '') && (
        <TextField control={control} name="reply" label={t('meetings.boardReply')} multiline />
      )}
    </FormScreen>
  );
}

export function NewAgendaItemScreen(): ReactNode {
  const { meetingId } = useRouteParams<'NewAgendaItem'>();
  const createItem = useEndpointMutation(createAgendaItemEndpoint);
  const updateItem = useEndpointMutation(updateAgendaItemEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<AgendaItemFields>({
    createRecord: (fields, id) => createItem({ ...fields, meetingId, id }),
    editRecord: (fields, itemId) =>
      updateItem({ ...fields, meetingId, itemId, version: FIRST_VERSION }),
    describeRecord: describeItem,
  });
  return (
    <ItemForm
      defaultValues={{ title: '', description: '', proposerName: '', reply: '' }}
      firstAttempt={firstAttempt}
      onSave={submitRecord}
    />
  );
}

export function EditAgendaItemScreen(): ReactNode {
  const { meetingId, itemId } = useRouteParams<'EditAgendaItem'>();
  const query = useEndpointQuery(getMeetingEndpoint, { meetingId });
  const updateItem = useEndpointMutation(updateAgendaItemEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {({ items }) => {
        const item = items.find(({ id }) => id === itemId);
        if (item === undefined) {
          return <RemovedItemScreen />;
        }
        const { title, description, proposerName, reply, version } = item;
        return (
          <ItemForm
            defaultValues={{ title, description, proposerName, reply }}
            isTextFixed={item.isTextFixed}
            onSave={(fields) => updateItem({ ...fields, meetingId, itemId, version })}
          />
        );
      }}
    </VersionedFormLoader>
  );
}
