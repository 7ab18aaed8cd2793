import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { createTestResident } from '../../../server/test/factories/members.ts';
import { deliverTestPushes } from '../../../server/test/factories/notifications.ts';
import { createTestPhone, TestApp } from '../test-phone.tsx';
import { chooseOption, fillField, pressButton } from '../user-actions.ts';

test('the resident sees the status that an admin sets, and gets a notification', async () => {
  const resident = await createTestResident();
  const residentPhone = await createTestPhone(resident);
  residentPhone.links.initialUrl = 'minbrf://faults/new';
  const adminPhone = await createTestPhone(resident.association.admin);
  adminPhone.links.initialUrl = 'minbrf://admin/faults';
  await render(
    <View>
      <View testID="resident-device">
        <TestApp phone={residentPhone} />
      </View>
      <View testID="admin-device">
        <TestApp phone={adminPhone} />
      </View>
    </View>,
  );
  const residentDevice = within(screen.getByTestId('resident-device'));
  const adminDevice = within(screen.getByTestId('admin-device'));
  await chooseOption('Water and drains');
  await fillField('Description', 'The kitchen tap drips');
  await pressButton('Send report');

  await fireEvent.press(await adminDevice.findByRole('button', { name: /Water and drains/ }));
  await pressButton('Change status');
  await chooseOption('In progress');

  expect(await residentDevice.findByText('In progress')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await deliverTestPushes(residentPhone.push.pushToken)).toMatchObject([
      { title: 'Work on the fault has started' },
    ]),
  );
});
