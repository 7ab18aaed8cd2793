import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { createResidentAndResource } from '../../../server/test/factories/bookings.ts';
import { createTestResident } from '../../../server/test/factories/members.ts';
import { createTestPhone, TestApp } from '../test-phone.tsx';

async function pressOnBothPhones(name: string | RegExp) {
  await waitFor(() => expect(screen.getAllByRole('button', { name }).length).toBe(2));
  for (const button of screen.getAllByRole('button', { name })) {
    await fireEvent.press(button);
  }
}

test('of two residents booking one sauna slot, one is confirmed and one sees "Slot just taken"', async () => {
  const { resident } = await createResidentAndResource();
  const firstPhone = await createTestPhone(resident);
  const secondPhone = await createTestPhone(await createTestResident(resident.association));
  firstPhone.links.initialUrl = 'minbrf://bookings';
  secondPhone.links.initialUrl = 'minbrf://bookings';
  await render(
    <View>
      <TestApp phone={firstPhone} />
      <TestApp phone={secondPhone} />
    </View>,
  );

  await pressOnBothPhones(/Next free/);
  await pressOnBothPhones('Book');

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(await screen.findByText('Your bookings')).toBeOnTheScreen();
});
