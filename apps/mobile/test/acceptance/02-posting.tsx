import { render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { TEST_IMAGE } from '../../../server/test/factories/files.ts';
import { createTestResident } from '../../../server/test/factories/members.ts';
import { createTestPhone, TestApp } from '../test-phone.tsx';
import { fillField, pressButton } from '../user-actions.ts';

test('a post with two images reaches a second device within 3 seconds', async () => {
  const author = await createTestResident();
  const authorPhone = await createTestPhone(author);
  authorPhone.links.initialUrl = 'minbrf://forum/new';
  authorPhone.pickers.photos = ['1.png', '2.png'].map((name) =>
    authorPhone.files.createFile(name, TEST_IMAGE),
  );
  const neighbourPhone = await createTestPhone(await createTestResident(author.association));
  neighbourPhone.links.initialUrl = 'minbrf://forum';
  await render(
    <View>
      <TestApp phone={authorPhone} />
      <View testID="second-device">
        <TestApp phone={neighbourPhone} />
      </View>
    </View>,
  );
  const secondDevice = within(screen.getByTestId('second-device'));
  await secondDevice.findByText('No posts yet');

  await fillField('Text', 'Whose bicycle is this?');
  await pressButton('Choose photos');
  await screen.findByLabelText('Remove photo 2');
  await pressButton('Publish');

  expect(
    await secondDevice.findByText('Whose bicycle is this?', {}, { timeout: 3000 }),
  ).toBeOnTheScreen();
  expect(secondDevice.getByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});
