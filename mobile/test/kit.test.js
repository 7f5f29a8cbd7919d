import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePickerField, MoneyField } from '../src/components/form';
import { Button } from '../src/components/ui';
import { palettes } from '../src/theme/palettes';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

afterEach(() => jest.restoreAllMocks());

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(palettes))('text keeps 4.5:1 in the %s theme', (_name, colors) => {
  const tones = ['accent', 'success', 'warning', 'danger', 'neutral'];
  const pairs = [
    ...[...tones, 'text', 'muted'].flatMap((tone) => [
      [tone, 'page'],
      [tone, 'card'],
    ]),
    ...tones.flatMap((tone) => [
      [tone, `${tone}Tint`],
      ['text', `${tone}Tint`],
    ]),
    ['onFill', 'accentFill'],
    ['onFill', 'dangerFill'],
  ];
  expect(pairs.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5)).toEqual(
    [],
  );
});

test('a button ignores a second tap until the first has finished', async () => {
  let finish;
  const onPress = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button title="Pay" onPress={onPress} />);
  await press('Pay');
  await press('Pay');
  expect(onPress).toHaveBeenCalledTimes(1);

  await act(async () => finish());
  await press('Pay');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a disabled button says why', () => {
  render(<Button title="Pay" disabledReason="You are offline" onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  expect(screen.getByText('You are offline')).toBeTruthy();
});

test('a money field shows how it read the amount', () => {
  render(<MoneyField label="Amount" currency="EUR" value="1.234,50" />);
  expect(screen.getByText('Read as €1,234.50')).toBeTruthy();
  screen.rerender(<MoneyField label="Amount" currency="EUR" value="1,2,3" />);
  expect(screen.queryByText(/Read as/)).toBeNull();
});

describe('the date picker', () => {
  const JUST_AFTER_MIDNIGHT = new Date(2027, 7, 27, 0, 15);

  async function openPicker() {
    const onChange = jest.fn();
    render(
      <DatePickerField
        label="Start"
        value={null}
        min="2020-01-01"
        max="2020-01-31"
        onChange={onChange}
      />,
    );
    await press('Start: Choose a date');
    return onChange;
  }

  test('on iOS, gives the day that was shown, on Done', async () => {
    const onChange = await openPicker();
    act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, JUST_AFTER_MIDNIGHT));
    expect(onChange).not.toHaveBeenCalled();
    await press('Done');
    expect(onChange).toHaveBeenCalledWith('2027-08-27');
  });

  test("on Android, opens the system's dialog inside the allowed days", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const onChange = await openPicker();
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog.value).toEqual(dialog.maximumDate);
    act(() => dialog.onValueChange({}, JUST_AFTER_MIDNIGHT));
    expect(onChange).toHaveBeenCalledWith('2027-08-27');
  });
});
