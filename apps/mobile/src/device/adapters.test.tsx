import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ExpoDateTimePicker } from './date-time-picker.tsx';
import { NativePdfViewer } from './pdf-viewer.tsx';

jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'file:///cache/Årsredovisning 2026.pdf'],
  ['ios', 'file:///cache/%C3%85rsredovisning%202026.pdf'],
] as const)('the PDF view on %s receives %s', async (platform, expectedSource) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await render(
    <NativePdfViewer uri="file:///cache/%C3%85rsredovisning%202026.pdf" onError={() => {}} />,
  );

  expect(screen.root).toHaveProp('source', expectedSource);
});

test('the date dialog on Android is not reopened by a render', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const createPicker = () => (
    <ExpoDateTimePicker
      mode="date"
      label="Date"
      value="2027-02-01"
      onChange={() => {}}
      onClose={() => {}}
    />
  );
  await render(createPicker());

  await screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
