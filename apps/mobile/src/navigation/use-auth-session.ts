import { useEffect, useEffectEvent, useRef } from 'react';
import { useDeviceServices } from '../device/device-services.ts';
import { useAction } from '../ui/buttons/use-action.ts';

/**
 * Returns a function that opens a page which ends at `resultUrl` with a result code. On Android,
 * that link can arrive after the browser has reported that it was dismissed.
 */
export function useAuthSession(
  resultUrl: string,
  onResult: (resultCode: string) => Promise<unknown>,
): (url: string) => Promise<void> {
  const { links } = useDeviceServices();
  const isWaitingRef = useRef(false);
  const { runAction: handleUrl } = useAction(async (url: string | null) => {
    const resultCode = url?.split(`${resultUrl}?resultCode=`)[1];
    if (isWaitingRef.current && resultCode !== undefined) {
      isWaitingRef.current = false;
      await onResult(resultCode);
    }
  });
  const handleLateUrl = useEffectEvent(handleUrl);
  useEffect(() => links.subscribeToUrls((url) => handleLateUrl(url)), [links]);

  return async (url) => {
    isWaitingRef.current = true;
    handleUrl(await links.openAuthSession(url, resultUrl));
  };
}
