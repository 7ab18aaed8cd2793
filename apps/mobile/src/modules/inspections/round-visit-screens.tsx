import {
  downloadVisitPhotoEndpoint,
  getRoundVisitEndpoint,
  recordAnswerEndpoint,
  recordedAnswerSchema,
  type RoundVisit,
} from '@brf/contract/modules/inspections';
import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery, useRecordQuery } from '../../api/queries.ts';
import { useIsModuleEnabled } from '../../api/session-context.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { RadioField } from '../../ui/form/radio-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { Card } from '../../ui/layout.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { createAnswerOption, VisitCard, VisitOutcome } from './visit-parts.tsx';

function FaultButton({
  visit: { id: visitId, faultId, result },
}: {
  visit: RoundVisit;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsModuleEnabled('faults') || (faultId === null && result !== 'remark')) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      icon={Wrench}
      label={t(faultId === null ? 'inspections.reportFault' : 'inspections.openFault')}
      onPress={() =>
        faultId === null
          ? navigation.navigate('ReportRemark', { visitId })
          : navigation.navigate('Fault', { faultId })
      }
    />
  );
}

export function RoundVisitScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visitId } = useRouteParams<'RoundVisit'>();
  const query = useRecordQuery(getRoundVisitEndpoint, { visitId }, visitId);
  return (
    <QueryScreen
      query={query}
      renderFooter={({ canAnswer, householdId }) =>
        canAnswer &&
        householdId !== null && (
          <Button
            label={t('inspections.recordAnswer')}
            onPress={() => navigation.navigate('RecordAnswer', { visitId, householdId })}
          />
        )
      }
    >
      {(visit) => (
        <>
          <ScreenHeader title={t('common.apartment', visit)} />
          <VisitCard visit={visit} />
          <Section title={t('inspections.question')}>
            <Card>
              <Text variant="label">
                {t(getLabelKey(`inspections.answerLabels.${visit.answer ?? 'none'}`))}
              </Text>
              {visit.note !== '' && <Text>{visit.note}</Text>}
              {visit.answer !== null && (
                <Caption>
                  {t(
                    visit.isRecordedByBoard
                      ? 'inspections.recordedByBoard'
                      : 'inspections.answeredInApp',
                  )}
                </Caption>
              )}
              {visit.householdId === null && <Caption>{t('inspections.vacant')}</Caption>}
            </Card>
          </Section>
          <VisitOutcome visit={visit} photoEndpoint={downloadVisitPhotoEndpoint} />
          <FaultButton visit={visit} />
        </>
      )}
    </QueryScreen>
  );
}

const recordFormSchema = recordAnswerEndpoint.input.pick({ answer: true, note: true });

function RecordAnswerForm({
  visit,
  householdId,
}: {
  visit: RoundVisit;
  householdId: string;
}): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const recordAnswer = useEndpointMutation(recordAnswerEndpoint);
  const { id: visitId, date, startTime, endTime, hasAnsweredInApp } = visit;
  const form = useZodForm(recordFormSchema, {
    answer: recordedAnswerSchema.safeParse(visit.answer).data,
    note: visit.note,
  });
  const options = recordedAnswerSchema.options
    .filter((answer) => answer !== 'service_key' || !hasAnsweredInApp)
    .map((answer) => createAnswerOption(t, answer));
  const removalOptions =
    visit.answer === null ? [] : [{ value: null, label: t('inspections.removeAnswer') }];
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) =>
        closeAfterSave(recordAnswer({ ...values, visitId, householdId, date, startTime, endTime }))
      }
    >
      <VisitCard visit={visit}>
        <Text>{t('common.apartment', visit)}</Text>
      </VisitCard>
      <RadioField
        control={form.control}
        name="answer"
        label={t('inspections.question')}
        hint={t(hasAnsweredInApp ? 'inspections.answeredInAppHint' : 'inspections.recordHint')}
        options={[...options, ...removalOptions]}
      />
      <TextField control={form.control} name="note" label={t('inspections.note')} multiline />
    </FormScreen>
  );
}

export function RecordAnswerScreen(): ReactNode {
  const { visitId, householdId } = useRouteParams<'RecordAnswer'>();
  const query = useEndpointQuery(getRoundVisitEndpoint, { visitId });
  return (
    <FormLoader query={query}>
      {(visit) => <RecordAnswerForm visit={visit} householdId={householdId} />}
    </FormLoader>
  );
}
