import {
  answerFieldsSchema,
  answerOwnVisitEndpoint,
  downloadOwnVisitPhotoEndpoint,
  getOwnVisitEndpoint,
  inspectionAnswerSchema,
  listOwnVisitsEndpoint,
  type OwnVisit,
} from '@brf/contract/modules/inspections';
import { useNavigation } from '@react-navigation/native';
import Wind from 'lucide-react-native/icons/wind';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery, useRecordQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { RadioField } from '../../ui/form/radio-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { ScreenLoader, ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import {
  createAnswerOption,
  ResultBadge,
  useFormatPeriod,
  VisitCard,
  VisitOutcome,
} from './visit-parts.tsx';

export function OwnVisitsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatPeriod = useFormatPeriod();
  const query = usePagedQuery(listOwnVisitsEndpoint, {});

  function renderBadge({ result, roundStatus, canAnswer, answer }: OwnVisit): ReactNode {
    if (result !== null) {
      return <ResultBadge result={result} />;
    }
    if (roundStatus === 'cancelled') {
      return <Badge label={t('inspections.statuses.cancelled')} tone="neutral" />;
    }
    return canAnswer && answer === null ? (
      <Badge label={t('inspections.answer')} tone="warning" />
    ) : undefined;
  }

  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(visit) => (
          <ListRow
            icon={Wind}
            title={visit.title}
            subtitle={formatPeriod(visit)}
            trailing={renderBadge(visit)}
            onPress={() => navigation.navigate('OwnVisit', { visitId: visit.id })}
          />
        )}
        empty={{
          icon: Wind,
          title: t('inspections.empty'),
          message: t('inspections.emptyOwnHint'),
        }}
      />
    </Screen>
  );
}

function AnswerForm({ visit }: { visit: OwnVisit }): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave(t('inspections.answerSent'));
  const answerVisit = useEndpointMutation(answerOwnVisitEndpoint);
  const { id: visitId, date, startTime, endTime } = visit;
  const answer = inspectionAnswerSchema.safeParse(visit.answer).data;
  const { note } = visit;
  const form = useZodForm(answerFieldsSchema, { answer, note });
  // Another member, the board or a new period can change the answer while the screen is open.
  useEffect(() => form.reset({ answer, note }, { keepDirtyValues: true }), [form, answer, note]);
  const options = inspectionAnswerSchema.options
    .filter((option) => option !== 'phone_unlock' || visit.hasUsableLock)
    .map((option) => ({
      ...createAnswerOption(t, option),
      hint: t(`inspections.answerHints.${option}`),
    }));
  return (
    <FormScreen
      form={form}
      submitLabel={t(visit.answer === null ? 'inspections.sendAnswer' : 'inspections.changeAnswer')}
      onSubmit={(values) =>
        closeAfterSave(answerVisit({ ...values, visitId, date, startTime, endTime }))
      }
    >
      <VisitCard visit={visit}>
        {visit.instructions !== '' && <Text>{visit.instructions}</Text>}
      </VisitCard>
      <VisitOutcome visit={visit} photoEndpoint={downloadOwnVisitPhotoEndpoint} />
      {visit.isRecordedByBoard && <Notice message={t('inspections.recordedNotice')} />}
      <RadioField
        control={form.control}
        name="answer"
        label={t('inspections.question')}
        options={options}
      />
      <TextField control={form.control} name="note" label={t('inspections.note')} multiline />
    </FormScreen>
  );
}

export function OwnVisitScreen(): ReactNode {
  const { visitId } = useRouteParams<'OwnVisit'>();
  const query = useRecordQuery(getOwnVisitEndpoint, { visitId }, visitId);
  return (
    <ScreenLoader query={query}>
      {(visit) =>
        visit.canAnswer ? (
          <AnswerForm visit={visit} />
        ) : (
          <ScrollScreen onRefresh={query.refetch}>
            <VisitCard visit={visit} />
            <VisitOutcome visit={visit} photoEndpoint={downloadOwnVisitPhotoEndpoint} />
          </ScrollScreen>
        )
      }
    </ScreenLoader>
  );
}
