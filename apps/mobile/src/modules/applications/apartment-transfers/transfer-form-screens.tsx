import { getApartmentRegisterEndpoint, type RegisterEntry } from '@brf/contract/core/registers';
import {
  apartmentTransferFieldsSchema,
  createApartmentTransferEndpoint,
  getApartmentTransferEndpoint,
  updateApartmentTransferEndpoint,
  type ApartmentTransfer,
} from '@brf/contract/modules/applications/apartment-transfers';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { addMonths } from '@brf/contract/values/dates';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useFileUploader } from '../../../core/files/use-file-uploader.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { useScreenExit } from '../../../navigation/use-screen-exit.ts';
import { FormLoader, VersionedFormLoader } from '../../../ui/form/form-loader.tsx';
import { formatAmountInput } from '../../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../../ui/form/use-new-record.ts';
import { getOwnerInput, newOwner, TransferForm, type FormValues } from './transfer-form.tsx';

type Register = EndpointOutput<typeof getApartmentRegisterEndpoint>;

/** In a sale, every owner is new. */
function listResidents(
  { households, entries }: Register,
  kind: ApartmentTransfer['kind'],
): RegisterEntry[] {
  return entries.filter(
    ({ householdId, endsOn }) =>
      kind === 'share' && householdId === households[0]?.id && endsOn === null,
  );
}

export function NewApartmentTransferScreen(): ReactNode {
  const today = useFormatters().getToday();
  const { apartmentId, kind } = useRouteParams<'NewApartmentTransfer'>();
  const { replaceScreen } = useScreenExit();
  const { uploadDocuments, uploadProgress } = useFileUploader();
  const registerQuery = useEndpointQuery(getApartmentRegisterEndpoint, { apartmentId });
  const createTransfer = useEndpointMutation(createApartmentTransferEndpoint);
  const updateTransfer = useEndpointMutation(updateApartmentTransferEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<FormValues>({
    async createRecord({ attachments, ...fields }, id) {
      const attachmentIds = await uploadDocuments(attachments, id);
      await createTransfer({ ...fields, id, apartmentId, kind, attachmentIds });
      replaceScreen('ApartmentTransfer', { transferId: id });
    },
    async editRecord({ attachments, ...fields }, transferId) {
      const attachmentIds = await uploadDocuments(attachments, transferId);
      await updateTransfer({ ...fields, transferId, attachmentIds, version: FIRST_VERSION });
      replaceScreen('ApartmentTransfer', { transferId });
    },
    describeRecord: (storedFields) =>
      joinDetails(
        ...apartmentTransferFieldsSchema.parse(storedFields).owners.map(({ name }) => name),
      ),
  });
  return (
    <FormLoader query={registerQuery}>
      {(register) => {
        const residents = listResidents(register, kind);
        const owners = residents.filter(({ relation }) => relation === 'owner').map(getOwnerInput);
        return (
          <TransferForm
            apartmentId={apartmentId}
            residents={residents.map(getOwnerInput)}
            initialValues={{
              owners: owners.length > 0 ? owners : [newOwner],
              priceOre: '',
              contractDate: today,
              takeoverDate: `${addMonths(today.slice(0, 7), 2)}-01`,
              attachments: [],
            }}
            onSave={submitRecord}
            firstAttempt={firstAttempt}
            uploadProgress={uploadProgress}
          />
        );
      }}
    </FormLoader>
  );
}

function EditTransferForm({ transfer }: { transfer: ApartmentTransfer }): ReactNode {
  const { id: transferId, version, apartmentId, agreement, contractDate, takeoverDate } = transfer;
  const closeAfterSave = useCloseAfterSave();
  const { uploadDocuments, uploadProgress } = useFileUploader();
  const register = useEndpointQuery(getApartmentRegisterEndpoint, { apartmentId }).data;
  const updateTransfer = useEndpointMutation(updateApartmentTransferEndpoint);

  async function saveTransfer({ attachments, ...fields }: FormValues): Promise<void> {
    const attachmentIds = await uploadDocuments(attachments, transferId);
    await closeAfterSave(updateTransfer({ ...fields, transferId, version, attachmentIds }));
  }

  return (
    <TransferForm
      apartmentId={apartmentId}
      residents={register ? listResidents(register, transfer.kind).map(getOwnerInput) : []}
      initialValues={{
        owners: transfer.owners.map(getOwnerInput),
        priceOre: formatAmountInput(transfer.priceOre),
        contractDate,
        takeoverDate,
        attachments:
          agreement === null ? [] : [{ id: agreement.id, uri: agreement.id, name: agreement.name }],
      }}
      onSave={saveTransfer}
      uploadProgress={uploadProgress}
    />
  );
}

export function EditApartmentTransferScreen(): ReactNode {
  const { transferId } = useRouteParams<'EditApartmentTransfer'>();
  const query = useEndpointQuery(getApartmentTransferEndpoint, { transferId });
  return (
    <VersionedFormLoader query={query}>
      {(transfer) => <EditTransferForm transfer={transfer} />}
    </VersionedFormLoader>
  );
}
