import type { ReactNode } from 'react';
import { useDeviceServices } from '../../device/device-services.ts';
import { Button } from '../../ui/buttons/button.tsx';

interface OnboardingButtonProps {
  label: string;
  startOnboarding: () => Promise<{ onboardingUrl: string }>;
  refetchStatus: () => Promise<unknown>;
}

/** Opens the payment provider's onboarding page for a payee. */
export function OnboardingButton({
  label,
  startOnboarding,
  refetchStatus,
}: OnboardingButtonProps): ReactNode {
  const { links } = useDeviceServices();

  async function openOnboarding(): Promise<void> {
    const { onboardingUrl } = await startOnboarding();
    await links.openBrowser(onboardingUrl);
    await refetchStatus();
  }

  return <Button variant="secondary" label={label} onPress={openOnboarding} requiresConnection />;
}
