export const TEST_CARDS = {
  succeeds: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  delayed: '4000 0000 0000 0077',
  losesWebhook: '4000 0000 0000 0093',
};

export type TestCard = keyof typeof TEST_CARDS;

/** Returns the payment reference or account id in the URL of a fake provider page. */
export function getProviderReference(pageUrl: string): string {
  return pageUrl.slice(pageUrl.lastIndexOf('/') + 1);
}
