import { meetingLink, meetingNoticeLink } from '@brf/contract/modules/meetings';
import { addDays } from '@brf/contract/values/dates';
import { screen } from '@testing-library/react-native';
import { setServerTime } from '../../../../server/test/clients/control-client.ts';
import {
  createTestMeeting,
  createTestMeetingOwner,
  createTestNotifiedMeeting,
} from '../../../../server/test/factories/meetings.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { fillField, pressButton } from '../../../test/user-actions.ts';

setUpServer();

const TODAY = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' });
const NOTICE_DAYS = 35;
const COMING_MEETING = { date: addDays(TODAY, NOTICE_DAYS) };

test('an owner submits a motion', async () => {
  const owner = await createTestMeetingOwner();
  const meeting = await createTestMeeting(owner.association, COMING_MEETING);
  await renderApp(owner, meetingLink.buildPath(meeting));

  await pressButton(/Submit a motion/);
  await fillField('Heading', 'Bicycle racks');
  await fillField('Proposal', 'Build racks in the yard.');
  await pressButton('Send the motion');

  expect(await screen.findByText('Motion from Alva Sjöberg')).toBeOnTheScreen();
});

test('the board sends the notice', async () => {
  const { association } = await createTestMeetingOwner();
  await renderApp(
    association.admin,
    meetingNoticeLink.buildPath(await createTestMeeting(association, COMING_MEETING)),
  );

  await pressButton('Send the notice');

  expect(await screen.findByText('0 of 1 owners reached')).toBeOnTheScreen();
});

test('the board checks an owner in', async () => {
  await setServerTime(`${addDays(TODAY, -NOTICE_DAYS)}T12:00:00Z`);
  const { association } = await createTestMeetingOwner();
  const { meetingId } = await createTestNotifiedMeeting(association, { date: TODAY });
  await setServerTime(new Date().toISOString());
  await renderApp(association.admin, `admin/meetings/${meetingId}/check-in`);

  await pressButton(/Alva Sjöberg/);
  await pressButton('Check in Alva Sjöberg');

  expect(await screen.findByText('1 vote present')).toBeOnTheScreen();
});
