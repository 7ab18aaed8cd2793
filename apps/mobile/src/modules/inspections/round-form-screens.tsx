import { listEntrancesEndpoint } from '@brf/contract/core/entrances';
import {
  createRoundEndpoint,
  getRoundEndpoint,
  roundFieldsSchema,
  updateRoundEndpoint,
  type Round,
  type RoundFields,
  type VisitPeriod,
} from '@brf/contract/modules/inspections';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { addDays } from '@brf/contract/values/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { FormLoader, VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { RoundForm, type EntranceValues } from './round-form.tsx';

const DEFAULT_NOTICE_DAY_COUNT = 14;

type Entrance = Pick<EntranceValues, 'entranceId' | 'streetAddress'>;

function useDefaultPeriod(): VisitPeriod {
  const date = addDays(useFormatters().getToday(), DEFAULT_NOTICE_DAY_COUNT);
  return { date, startTime: '08:00', endTime: '12:00' };
}

interface NewRoundFormProps {
  entrances: Entrance[];
  /** Set for a revisit. */
  previousRound?: Round;
}

function NewRoundForm({ entrances, previousRound }: NewRoundFormProps): ReactNode {
  const { t } = useTranslation();
  const period = useDefaultPeriod();
  const createRound = useEndpointMutation(createRoundEndpoint);
  const updateRound = useEndpointMutation(updateRoundEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<RoundFields>({
    createRecord: (fields, id) =>
      createRound({ ...fields, id, previousRoundId: previousRound?.id ?? null }),
    editRecord: (fields, roundId) => updateRound({ ...fields, roundId, version: FIRST_VERSION }),
    describeRecord: (storedFields) => roundFieldsSchema.parse(storedFields).title,
  });
  return (
    <RoundForm
      initialValues={{
        title: previousRound?.title ?? '',
        instructions: previousRound?.instructions ?? '',
        inspectorEmail: previousRound?.inspectorEmail ?? '',
        entrances: entrances.map((entrance) => ({ ...entrance, ...period, isIncluded: true })),
      }}
      submitLabel={t('inspections.create')}
      hint={t(previousRound ? 'inspections.revisitHint' : 'inspections.createHint')}
      onSave={submitRecord}
      firstAttempt={firstAttempt}
    />
  );
}

function EntrancesLoader({
  children,
}: {
  children: (entrances: Entrance[]) => ReactNode;
}): ReactNode {
  const query = useEndpointQuery(listEntrancesEndpoint, {});
  return (
    <FormLoader query={query}>
      {(entrances) =>
        children(entrances.map(({ id, streetAddress }) => ({ entranceId: id, streetAddress })))
      }
    </FormLoader>
  );
}

export function NewRoundScreen(): ReactNode {
  return <EntrancesLoader>{(entrances) => <NewRoundForm entrances={entrances} />}</EntrancesLoader>;
}

export function RevisitScreen(): ReactNode {
  const { roundId } = useRouteParams<'Revisit'>();
  const query = useEndpointQuery(getRoundEndpoint, { roundId });
  return (
    <FormLoader query={query}>
      {(round) => (
        <NewRoundForm
          previousRound={round}
          entrances={round.windows.filter(({ missedCount }) => missedCount > 0)}
        />
      )}
    </FormLoader>
  );
}

function EditRoundForm({ round, entrances }: { round: Round; entrances: Entrance[] }): ReactNode {
  const { t } = useTranslation();
  const period = useDefaultPeriod();
  const updateRound = useEndpointMutation(updateRoundEndpoint);
  const { id: roundId, title, instructions, inspectorEmail, windows, version } = round;
  const otherEntrances = entrances.filter(({ entranceId }) =>
    windows.every((window) => window.entranceId !== entranceId),
  );
  return (
    <RoundForm
      initialValues={{
        title,
        instructions,
        inspectorEmail,
        entrances: [
          ...windows.map(({ missedCount: _missedCount, ...window }) => ({
            ...window,
            isIncluded: true,
          })),
          ...otherEntrances.map((entrance) => ({ ...entrance, ...period, isIncluded: false })),
        ],
      }}
      submitLabel={t('common.save')}
      hint={t('inspections.editHint')}
      onSave={(fields) => updateRound({ ...fields, roundId, version })}
    />
  );
}

export function EditRoundScreen(): ReactNode {
  const { roundId } = useRouteParams<'EditRound'>();
  const query = useEndpointQuery(getRoundEndpoint, { roundId });
  return (
    <EntrancesLoader>
      {(entrances) => (
        <VersionedFormLoader query={query}>
          {(round) => <EditRoundForm round={round} entrances={entrances} />}
        </VersionedFormLoader>
      )}
    </EntrancesLoader>
  );
}
