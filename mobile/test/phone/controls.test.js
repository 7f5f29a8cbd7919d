import { isAndroid, pickDate } from '../support/device';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Switch,
} from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DatePickerField, TextField } from '../../src/components/form';
import { Screen } from '../../src/components/layout';
import { ToastHost } from '../../src/components/layout/ToastHost';
import { Sheet, SwitchRow, Text } from '../../src/components/ui';
import { askToNotify, showSystemNotification } from '../../src/services/push/systemNotifications';
import { showToast } from '../../src/device/toast';

const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);

beforeEach(jest.clearAllMocks);
afterEach(jest.useRealTimers);

test.each([0, 23])('a date picked at %i:30 is that day, within whole-day limits', async (hour) => {
  const onChange = jest.fn();
  render(<DatePickerField label="Start" min="2027-03-01" max="2027-03-31" onChange={onChange} />);
  const limits = await pickDate('Start', new Date(2027, 2, 31, hour, 30));

  expect(onChange.mock.calls).toEqual([['2027-03-31']]);
  expect(Number(limits.minimumDate)).toBe(new Date(2027, 2, 1).getTime());
  expect(Number(limits.maximumDate)).toBe(new Date(2027, 3, 1).getTime() - 1);
});

test("a screen's footer clears the home bar, and rises above the keyboard", async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <Screen title="Form" footer={<Text>Save</Text>} />
    </SafeAreaInsetsContext>,
  );
  const footer = screen.toJSON().children.at(-1);
  expect(footer).toMatchObject({
    props: { style: expect.arrayContaining([{ paddingBottom: 34 }]) },
  });

  const page = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(() => page.props.onLayout({ persist: () => {}, nativeEvent: { layout } }));
  const event = isAndroid ? 'keyboardDidShow' : 'keyboardWillShow';
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 544 } }));
  expect(page).toHaveStyle({ paddingBottom: 300 });
});

test("a sheet closes by Android's back button and by VoiceOver's escape", () => {
  const onClose = jest.fn();
  render(<Sheet visible title="Filters" onClose={onClose} />);
  screen.UNSAFE_getByType(Modal).props.onRequestClose();
  fireEvent(screen.getByText('Filters'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalledTimes(2);
});

test('a sheet inside a sheet shares its Modal on iOS, lies above it, and closes alone', () => {
  const sheets = (day) => (
    <Sheet visible title="Give notice" onClose={() => {}}>
      <Sheet visible={Boolean(day)} title="End date" onClose={() => {}}>
        <Text>{day}</Text>
      </Sheet>
    </Sheet>
  );
  render(sheets('Monday'));
  screen.rerender(sheets('Tuesday'));
  expect(screen.getByText('Tuesday')).toBeTruthy();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(isAndroid ? 2 : 1);

  if (!isAndroid) {
    let stackingContext = screen.getByText('Give notice', { includeHiddenElements: true });
    while (stackingContext.props.collapsable !== false) stackingContext = stackingContext.parent;
    expect(within(stackingContext).queryByText('Tuesday')).toBeNull();
  }

  screen.rerender(sheets(null));
  expect(screen.queryByText('End date')).toBeNull();
  expect(screen.getByText('Give notice')).toBeTruthy();
});

test('a screen reader says errors and toasts, and repeats an error at its field', () => {
  jest.useFakeTimers();
  render(
    <>
      <TextField label="Amount" error={{ message: 'Enter a number' }} />
      <ToastHost />
    </>,
  );
  act(() => showToast('Photos sent', { message: 'Hugo confirms next.' }));
  expect(announced()).toEqual(['Enter a number', 'Photos sent. Hugo confirms next.']);
  expect(screen.getByHintText('Enter a number')).toBe(screen.getByLabelText('Amount'));
});

test('a switch is named by the prop that its native view reads', () => {
  render(<SwitchRow title="Messages" value onChange={() => {}} />);
  expect(screen.UNSAFE_getByType(Switch).props.accessibilityLabel).toBe('Messages');
});

test('notifications get their channel before permission is asked, and respect a refusal', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await askToNotify();
  const orderOf = (call) => call.mock.invocationCallOrder[0];
  expect(orderOf(Notifications.setNotificationChannelAsync)).toBeLessThan(
    orderOf(Notifications.requestPermissionsAsync),
  );

  await showSystemNotification({ title: 'Booking confirmed' });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
