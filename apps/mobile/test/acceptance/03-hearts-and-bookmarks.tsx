import { screen } from '@testing-library/react-native';
import { createTestPost } from '../../../server/test/factories/forum.ts';
import { createTestResident } from '../../../server/test/factories/members.ts';
import { renderApp } from '../test-phone.tsx';
import { chooseOption, openTab, pressButton } from '../user-actions.ts';

test('a hearted and bookmarked post appears under Bookmarked with one heart', async () => {
  const resident = await createTestResident();
  await createTestPost(await createTestResident(resident.association), {
    body: 'Barbecue on Saturday',
  });
  await renderApp(resident);
  await openTab('Forum');

  await pressButton('Like, 0');
  await pressButton('Bookmark');
  await chooseOption('Bookmarked');

  expect(await screen.findByRole('button', { name: 'Remove like, 1' })).toBeOnTheScreen();
  expect(screen.getByText('Barbecue on Saturday')).toBeOnTheScreen();
});
