import { getPostEndpoint } from '@brf/contract/modules/forum';
import { screen } from '@testing-library/react-native';
import { createTestNews, updateTestNews } from '../../../../server/test/factories/forum.ts';
import { createTestAssociation } from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { fillField, pressButton, setSwitch, waitUntilHidden } from '../../../test/user-actions.ts';

setUpServer();

/** Opens the edit form of pinned news. Another request then corrects the text to "Wednesday". */
async function editOutdatedNews() {
  const association = await createTestAssociation();
  const news = await createTestNews(association, { body: 'Tuesday', isPinned: true });
  await renderApp(association.admin, `posts/${news.id}`);
  await pressButton('Post options');
  await pressButton('Edit');
  await screen.findByDisplayValue('Tuesday');
  await updateTestNews(association, news, { body: 'Wednesday' });
  return () => association.admin.apiClient.callEndpoint(getPostEndpoint, { postId: news.id });
}

test("unpinning news keeps another admin's correction", async () => {
  const getNews = await editOutdatedNews();
  await setSwitch('Pin to the top', false);
  await pressButton('Save');
  await screen.findByText(/Someone else saved this/);

  await pressButton('Save');

  await waitUntilHidden('Save');
  expect(await getNews()).toMatchObject({ body: 'Wednesday', isPinned: false });
});

test('a field that both have changed keeps the input and shows the other value', async () => {
  const getNews = await editOutdatedNews();
  await fillField('Text', 'Thursday');

  await pressButton('Save');

  expect(await screen.findByText('Someone else changed this to: Wednesday')).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Thursday');
  expect(await getNews()).toMatchObject({ body: 'Wednesday' });
});
