import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateRequiredContext } from '../api/api-context.tsx';
import { useDeviceServices } from '../device/device-services.ts';
import { BlockingScreen } from '../ui/screens/blocking-screen.tsx';

function UpdateScreen(): ReactNode {
  const { t } = useTranslation();
  const { links, release } = useDeviceServices();
  const { storeUrl } = release;
  return (
    <BlockingScreen
      icon={CircleArrowUp}
      title={t('common.updateTitle')}
      message={t('errors.APP_UPDATE_REQUIRED')}
      action={
        storeUrl === undefined
          ? undefined
          : { label: t('common.openStore'), onPress: () => links.openUrl(storeUrl) }
      }
    />
  );
}

/** Shows the update screen once the server has refused the app's version. The session is kept. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const [isUpdateRequired, setIsUpdateRequired] = useState(false);
  return isUpdateRequired ? (
    <UpdateScreen />
  ) : (
    <UpdateRequiredContext value={() => setIsUpdateRequired(true)}>
      {children}
    </UpdateRequiredContext>
  );
}
