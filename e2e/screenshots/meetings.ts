import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import { captureScreen } from '../capture-screen.ts';
import { pressButton } from '../preview.ts';

const admin = { email: DEMO_ADMIN_EMAIL, path: 'admin/meetings' };

function openPlannedMeeting(page: Page, t: TFunction) {
  return pressButton(page, new RegExp(t('meetings.kinds.ordinary')));
}

function openStartedMeeting(page: Page, t: TFunction) {
  return pressButton(page, new RegExp(t('meetings.kinds.extra')));
}

async function openCheckIn(page: Page, t: TFunction) {
  await openStartedMeeting(page, t);
  await pressButton(page, t('meetings.checkIn.open'));
}

captureScreen('meetings', { email, path: 'meetings' });
captureScreen('meeting-owner', { email, path: 'meetings', prepareScreen: openStartedMeeting });
captureScreen('meeting-board', { ...admin, prepareScreen: openPlannedMeeting });
captureScreen('meeting-settings', { ...admin, path: 'admin/meeting-settings' });
captureScreen('meeting-motion', {
  ...admin,
  async prepareScreen(page, t) {
    await openPlannedMeeting(page, t);
    await pressButton(page, /Cykelställ/);
  },
});
captureScreen('meeting-notice', {
  ...admin,
  async prepareScreen(page, t) {
    await openPlannedMeeting(page, t);
    await pressButton(page, t('meetings.notice.prepare'));
  },
});
captureScreen('meeting-check-in', { ...admin, prepareScreen: openCheckIn });
captureScreen('meeting-vote', {
  ...admin,
  async prepareScreen(page, t) {
    await openCheckIn(page, t);
    await pressButton(page, /Bertil Ström/);
  },
});
captureScreen('meeting-decision', {
  ...admin,
  async prepareScreen(page, t) {
    await openStartedMeeting(page, t);
    await pressButton(page, /Solceller/);
    await pressButton(page, t('meetings.decision.record'));
  },
});
