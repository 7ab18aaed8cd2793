import { addMonths } from '@brf/contract/values/dates';
import {
  DEMO_ADMIN_EMAIL,
  DEMO_RESIDENT_EMAIL as email,
} from '../../apps/server/dev/demo-data/accounts.ts';
import {
  createMonthRows,
  createTestMeteredResident,
  getPreviousMonth,
  importTestReadings,
} from '../../apps/server/test/factories/consumption.ts';
import { captureScreen } from '../capture-screen.ts';
import { chooseFiles, chooseOption, openPreview, pressButton } from '../preview.ts';

const path = 'consumption';
const month = getPreviousMonth();
const meterFile = {
  name: 'mätvärden.csv',
  buffer: Buffer.from(`1001;el;${month};212\n1303;el;2021-12;1 234,5\nTvättstuga;el;${month};790`),
};

function captureChart(name: string, rows: string[]) {
  captureScreen(name, {
    async prepareScreen(page) {
      const resident = await createTestMeteredResident();
      await importTestReadings(resident, rows);
      await openPreview(page, resident.email, path);
    },
  });
}

captureScreen('consumption-water', { email, path });
captureScreen('consumption-electricity', {
  email,
  path,
  prepareScreen: (page, t) => chooseOption(page, t('consumption.kinds.electricity')),
});
captureScreen('consumption-leaderboard', {
  email,
  path,
  prepareScreen: (page) => page.getByRole('switch').scrollIntoViewIfNeeded(),
});
captureScreen('consumption-points', {
  email,
  path,
  prepareScreen: (page, t) => pressButton(page, new RegExp(t('consumption.yourPoints'))),
});
captureChart('consumption-no-data', createMonthRows(month, ['']));
captureChart('consumption-one-month', createMonthRows(month, [5.8, 6, 7.3, 8, 9]));
captureChart('consumption-no-median', createMonthRows(month, [0, 6]));
captureChart(
  'consumption-extreme-value',
  [412.5, 5, 6, 0, 5, 7, 6, 5].flatMap((value, index) =>
    createMonthRows(addMonths(month, -index), [value, 6, 7, 8, 9]),
  ),
);
captureScreen('consumption-import-preview', {
  email: DEMO_ADMIN_EMAIL,
  path: 'admin/meter-readings',
  prepareScreen: (page, t) => chooseFiles(page, t('spreadsheets.chooseFile'), [meterFile]),
});
captureScreen('consumption-tariffs', { email: DEMO_ADMIN_EMAIL, path: 'admin/tariffs' });
