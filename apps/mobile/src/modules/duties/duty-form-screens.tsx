import {
  createDutyEndpoint,
  dutyFieldsSchema,
  dutyTemplates,
  getDutyEndpoint,
  listDutyHandlersEndpoint,
  updateDutyEndpoint,
  type DutyFields,
  type DutyTemplateName,
} from '@brf/contract/modules/duties';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { addMonthsToDate } from '@brf/contract/values/dates';
import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField, OptionalDateField } from '../../ui/form/date-time-field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { createIntegerFieldSchema, IntegerField } from '../../ui/form/number-fields.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { formatInterval } from './format-interval.ts';

const formSchema = dutyFieldsSchema.extend({
  intervalMonthCount: createIntegerFieldSchema(dutyFieldsSchema.shape.intervalMonthCount),
});

interface DutyFormProps {
  duty: DutyFields;
  onSave: (fields: DutyFields) => Promise<unknown>;
  firstAttempt?: FirstAttempt;
}

function DutyForm({ duty, onSave, firstAttempt }: DutyFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const handlersQuery = useEndpointQuery(listDutyHandlersEndpoint, {});
  const form = useZodForm(formSchema, {
    ...duty,
    intervalMonthCount: String(duty.intervalMonthCount),
  });
  const { control } = form;

  // A change of `lastDoneOn` or `intervalMonthCount` recomputes `dueOn`, which stays editable.
  useEffect(
    () =>
      form.subscribe({
        name: ['lastDoneOn', 'intervalMonthCount'],
        formState: { values: true },
        callback({ values, name }) {
          const monthCount = formSchema.shape.intervalMonthCount.safeParse(
            values.intervalMonthCount,
          ).data;
          if (
            name !== undefined &&
            !values.hasFixedDate &&
            values.lastDoneOn !== null &&
            monthCount !== undefined
          ) {
            form.setValue('dueOn', addMonthsToDate(values.lastDoneOn, monthCount), {
              shouldDirty: true,
            });
          }
        },
      }),
    [form],
  );

  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(onSave(values))}
    >
      <TextField control={control} name="title" label={t('duties.dutyTitle')} />
      <IntegerField
        control={control}
        name="intervalMonthCount"
        label={t('duties.intervalMonthCount')}
      />
      <OptionalDateField
        control={control}
        name="lastDoneOn"
        switchLabel={t('duties.hasBeenDone')}
        label={t('duties.lastDoneOn')}
      />
      <DateTimeField control={control} name="dueOn" mode="date" label={t('duties.dueOn')} />
      <SwitchField
        control={control}
        name="hasFixedDate"
        label={t('duties.hasFixedDate')}
        hint={t('duties.hasFixedDateHint')}
      />
      <QueryView query={handlersQuery}>
        {(handlers) => (
          <ChoiceField
            control={control}
            name="responsibleId"
            label={t('duties.responsible')}
            options={[
              { value: null, label: t('duties.nobody') },
              ...handlers.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        )}
      </QueryView>
      <TextField control={control} name="note" label={t('duties.note')} multiline />
    </FormScreen>
  );
}

export function DutyTemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = (templateName?: DutyTemplateName): void =>
    navigation.dispatch(StackActions.replace('NewDuty', { templateName }));
  return (
    <ScrollScreen>
      <ListGroup>
        <ListRow
          icon={Plus}
          title={t('duties.ownDuty')}
          subtitle={t('duties.ownDutyHint')}
          onPress={() => openForm()}
        />
      </ListGroup>
      <Section title={t('duties.commonDuties')}>
        <ListGroup>
          {dutyTemplates.map(({ name, intervalMonthCount }) => (
            <ListRow
              key={name}
              title={t(`duties.templates.${name}`)}
              subtitle={formatInterval(t, intervalMonthCount)}
              onPress={() => openForm(name)}
            />
          ))}
        </ListGroup>
      </Section>
      <Caption>{t('duties.templatesHint')}</Caption>
    </ScrollScreen>
  );
}

export function NewDutyScreen(): ReactNode {
  const { t } = useTranslation();
  const { templateName } = useRouteParams<'NewDuty'>();
  const today = useFormatters().getToday();
  const createDuty = useEndpointMutation(createDutyEndpoint);
  const updateDuty = useEndpointMutation(updateDutyEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<DutyFields>({
    createRecord: (fields, id) => createDuty({ ...fields, id }),
    editRecord: (fields, dutyId) => updateDuty({ ...fields, dutyId, version: FIRST_VERSION }),
    describeRecord: (storedFields) => dutyFieldsSchema.parse(storedFields).title,
  });
  const template = dutyTemplates.find(({ name }) => name === templateName);
  const duty = {
    title: template ? t(`duties.templates.${template.name}`) : '',
    note: template ? t(`duties.templateNotes.${template.name}`) : '',
    intervalMonthCount: template?.intervalMonthCount ?? 12,
    hasFixedDate: template?.hasFixedDate ?? true,
    lastDoneOn: null,
    dueOn: today,
    responsibleId: null,
  };
  return <DutyForm duty={duty} onSave={submitRecord} firstAttempt={firstAttempt} />;
}

export function EditDutyScreen(): ReactNode {
  const { dutyId } = useRouteParams<'EditDuty'>();
  const query = useEndpointQuery(getDutyEndpoint, { dutyId });
  const updateDuty = useEndpointMutation(updateDutyEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {({ id: _id, responsibleName: _responsibleName, version, ...duty }) => (
        <DutyForm duty={duty} onSave={(fields) => updateDuty({ ...fields, dutyId, version })} />
      )}
    </VersionedFormLoader>
  );
}
