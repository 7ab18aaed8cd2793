import { expect, test, type BrowserContext } from '@playwright/test';
import { createTestListing, createTestTraders } from '../apps/server/test/factories/marketplace.ts';
import { fillField, openPreview, pressButton } from './preview.ts';

async function openMarketplacePages(context: BrowserContext) {
  const { owner, neighbour } = await createTestTraders();
  const ownerPage = await context.newPage();
  const neighbourPage = await context.newPage();
  await openPreview(ownerPage, owner.email, 'marketplace');
  await openPreview(neighbourPage, neighbour.email, 'marketplace');
  return { owner, ownerPage, neighbourPage };
}

test('a neighbour buys an item and confirms delivery', async ({ context }) => {
  const { owner, ownerPage, neighbourPage } = await openMarketplacePages(context);
  await createTestListing(owner, 'sell');
  await pressButton(ownerPage, /Bookcase/);

  await pressButton(neighbourPage, /Bookcase/);
  await pressButton(neighbourPage, 'Buy');
  const popupEvent = neighbourPage.waitForEvent('popup');
  await pressButton(neighbourPage, /^Pay 500/);
  await pressButton(await popupEvent, /Succeeds/);
  await neighbourPage.getByText('Show receipt').waitFor();
  await neighbourPage.goBack();
  await pressButton(neighbourPage, 'Show purchase');
  await pressButton(neighbourPage, 'Confirm delivery');

  await pressButton(ownerPage, 'Show sale');
  await expect(ownerPage.getByText('Completed')).toBeVisible();
});

test('a neighbour borrows a tool and returns it', async ({ context }) => {
  const { ownerPage, neighbourPage } = await openMarketplacePages(context);
  await pressButton(ownerPage, 'New listing');
  await pressButton(ownerPage, /Tool to lend/);
  await fillField(ownerPage, 'Title', 'Jigsaw');
  await pressButton(ownerPage, 'Publish');
  await pressButton(ownerPage, /Jigsaw/);

  await pressButton(neighbourPage, /Jigsaw/);
  await pressButton(neighbourPage, 'Request to borrow');
  await pressButton(neighbourPage, 'Send request');
  await pressButton(ownerPage, 'Approve');
  await neighbourPage.getByText('Approved').waitFor();
  await pressButton(ownerPage, 'Mark as returned');

  await expect(neighbourPage.getByRole('button', { name: 'Request to borrow' })).toBeVisible();
});

test("a neighbour's request for a gift is approved with a message about the pickup", async ({
  context,
}) => {
  const { ownerPage, neighbourPage } = await openMarketplacePages(context);
  await pressButton(ownerPage, 'New listing');
  await pressButton(ownerPage, /Blank/);
  await fillField(ownerPage, 'Title', 'Moving boxes');
  await pressButton(ownerPage, 'Publish');
  await pressButton(ownerPage, /Moving boxes/);

  await pressButton(neighbourPage, /Moving boxes/);
  await pressButton(neighbourPage, 'Ask for it');
  await pressButton(ownerPage, 'Give to Alva Sjöberg');
  await neighbourPage.getByText('Approved').waitFor();
  await pressButton(neighbourPage, /Send a message/);
  await pressButton(ownerPage, 'Send a message');
  await fillField(ownerPage, 'Write a message', 'Come by at six');
  await pressButton(ownerPage, 'Send');

  await expect(neighbourPage.getByText('Come by at six')).toBeVisible();
});
