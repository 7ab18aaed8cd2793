import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAccountStorage } from '../../api/account-storage.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import type { LocalFile } from '../../device/files.ts';
import type { PhotoSource } from '../../device/pickers.ts';
import { useAction } from '../../ui/buttons/use-action.ts';

/** Holds the name of the screen that opened the picker last, so that no other form receives its result. */
const PICKER_SCREEN_KEY = 'photo-picker-screen';

interface PhotoPicker {
  pickPhotos: (source: PhotoSource) => Promise<void>;
  isPermissionDenied: boolean;
}

/** `onPhotos` also receives, on mount, the photos of a picker during which Android destroyed the activity. */
export function usePhotoPicker(
  maxCount: number,
  onPhotos: (photos: LocalFile[]) => void,
): PhotoPicker {
  const { pickers, keyValueStorage } = useDeviceServices();
  const storage = useAccountStorage(keyValueStorage);
  const screenName = useRoute().name;
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const recovery = useAction(async () => {
    const hasOpenedPicker = (await storage.getItem(PICKER_SCREEN_KEY)) === screenName;
    const photos = hasOpenedPicker ? await pickers.takePendingPhotos(maxCount) : [];
    if (photos.length > 0) {
      onPhotos(photos);
    }
  });
  const recoverPhotos = useEffectEvent(recovery.runAction);
  useEffect(() => recoverPhotos(), []);

  async function pickPhotos(source: PhotoSource): Promise<void> {
    await storage.setItem(PICKER_SCREEN_KEY, screenName);
    const result = await pickers.pickPhotos(source, maxCount);
    setIsPermissionDenied(result === 'permission-denied');
    if (result !== 'permission-denied') {
      onPhotos(result);
    }
  }

  return { pickPhotos, isPermissionDenied };
}
