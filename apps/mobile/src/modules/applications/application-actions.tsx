import {
  addCertificateEndpoint,
  downloadApplicationDecisionEndpoint,
  reopenApplicationEndpoint,
  withdrawApplicationEndpoint,
  type Application,
} from '@brf/contract/modules/applications';
import { addDays } from '@brf/contract/values/dates';
import {
  createBoardSubletInviteEndpoint,
  createOwnSubletInviteEndpoint,
} from '@brf/contract/workflows/sublets';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Drill from 'lucide-react-native/icons/drill';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useFileUploader } from '../../core/files/use-file-uploader.ts';
import { useOpenFile } from '../../core/files/use-open-file.ts';
import { InviteButton } from '../../core/households/invite-button.tsx';
import { useDeviceServices } from '../../device/device-services.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

type ActionsProps = { application: Application };

function OpenActions({ application }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applicationId = application.id;
  const withdrawApplication = useEndpointMutation(withdrawApplicationEndpoint);
  return (
    <>
      {application.isBoardView && (
        <>
          <Button
            label={t('applications.recordDecision')}
            onPress={() => navigation.navigate('ApplicationDecision', { application })}
          />
          <Button
            variant="secondary"
            label={t('applications.askForMore')}
            onPress={() => navigation.navigate('InformationRequest', { applicationId })}
          />
        </>
      )}
      <ConfirmationButton
        variant="danger"
        label={t('applications.withdraw')}
        question={t(
          application.isBoardView
            ? 'applications.withdrawForQuestion'
            : 'applications.withdrawQuestion',
        )}
        onConfirm={() => withdrawApplication({ applicationId })}
      />
    </>
  );
}

/** The board invites the subtenant only for a household in which nobody has an account. */
function SubtenantInviteButton({
  application,
  subletId,
}: ActionsProps & { subletId: string }): ReactNode {
  const { t } = useTranslation();
  const createOwnInvite = useEndpointMutation(createOwnSubletInviteEndpoint);
  const createBoardInvite = useEndpointMutation(createBoardSubletInviteEndpoint);
  const createInvite = application.isBoardView ? createBoardInvite : createOwnInvite;
  return application.isBoardView && application.hasApp ? null : (
    <InviteButton
      label={t('sublets.invite')}
      createInvite={(id) => createInvite({ id, subletId })}
    />
  );
}

function CertificateRow({ application }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const { pickers } = useDeviceServices();
  const { uploadDocuments } = useFileUploader();
  const addCertificate = useEndpointMutation(addCertificateEndpoint);

  async function chooseCertificate(): Promise<void> {
    const file = await pickers.pickFile(['application/pdf']);
    for (const fileId of await uploadDocuments(file === null ? [] : [file], application.id)) {
      await addCertificate({ applicationId: application.id, fileId });
    }
  }

  return (
    <ListRow
      icon={Paperclip}
      title={t('applications.addCertificate')}
      subtitle={t('applications.certificateHint')}
      onPress={chooseCertificate}
    />
  );
}

function DecidedActions({ application }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const openDecision = useOpenFile(downloadApplicationDecisionEndpoint);
  const reopenApplication = useEndpointMutation(reopenApplicationEndpoint);
  const { id: applicationId, sublet, isBoardView, decidedOn } = application;
  const isApprovedRenovation =
    application.kind === 'renovation' && application.status === 'approved';
  return (
    <>
      {sublet?.isOpen && !sublet.hasApp && (
        <SubtenantInviteButton application={application} subletId={sublet.id} />
      )}
      <ListGroup>
        <ListRow
          icon={FileText}
          title={t('applications.decisionPdf')}
          subtitle={decidedOn === null ? undefined : formatDate(decidedOn)}
          onPress={() => openDecision({ applicationId }, `${t('applications.decision')}.pdf`)}
        />
        {sublet?.isOpen && !isBoardView && (
          <ListRow
            icon={CalendarPlus}
            title={t('applications.extend')}
            onPress={() =>
              navigation.navigate('NewApplication', {
                kind: 'sublet',
                extendedApplication: application,
              })
            }
          />
        )}
        {sublet?.isOpen && (
          <ListRow
            icon={CalendarX}
            title={t('applications.endEarly')}
            subtitle={t('applications.subletEnds', {
              date: formatDate(addDays(sublet.endsOn, -1)),
            })}
            onPress={() => navigation.navigate('SubletLastDay', { application })}
          />
        )}
        {isApprovedRenovation && <CertificateRow application={application} />}
        {isApprovedRenovation && !isBoardView && (
          <ListRow
            icon={Drill}
            title={t('applications.noise.announce')}
            onPress={() => navigation.navigate('NewNoiseNotice')}
          />
        )}
      </ListGroup>
      {isBoardView && !application.hasHouseholdEnded && (
        <ConfirmationButton
          variant="danger"
          label={t('applications.revoke')}
          question={t('applications.revokeQuestion')}
          message={t(sublet?.isOpen ? 'applications.revokeSubletHint' : 'applications.revokeHint')}
          onConfirm={() => reopenApplication({ applicationId })}
        />
      )}
    </>
  );
}

export function ApplicationActions({ application }: ActionsProps): ReactNode {
  if (application.status === 'submitted' || application.status === 'needs_information') {
    return <OpenActions application={application} />;
  }
  return application.decidedOn === null ? null : <DecidedActions application={application} />;
}
