import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '@/testing/render';
import { DateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="wheel" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const picked = new Date(2030, 4, 6, 0, 30);

test.each([
  ['date', '2030-05-01', ['date'], '2030-05-06'],
  ['datetime', '2030-05-01T02:00:00.000Z', ['date', 'time'], picked.toISOString()],
] as const)('a picked %s is reported in its own form', async (mode, value, dialogs, expected) => {
  const open = jest.mocked(DateTimePickerAndroid.open).mockReset();
  open.mockImplementation(({ onValueChange }) => onValueChange?.({} as never, picked));
  const onChange = jest.fn();
  await renderScreen(() => (
    <DateTimeInput label="When" mode={mode} value={value} onChange={onChange} />
  ));

  await userEvent.press(screen.getByRole('button', { name: /^When: / }));
  if (Platform.OS === 'ios') fireEvent(screen.getByTestId('wheel'), 'valueChange', {}, picked);
  else expect(open.mock.calls.map(([dialog]) => dialog.mode)).toEqual(dialogs);
  expect(onChange.mock.calls).toEqual([[expected]]);
});
