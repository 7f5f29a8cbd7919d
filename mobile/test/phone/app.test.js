// The whole app, drawn with React Native's own components, against the real server.
import {
  mockDevice,
  pickDate,
  pickedFile,
  pressAndroidBack,
  testOnAndroid,
} from '../support/device';
import { toPickerDate } from '@storage/rules';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo, Linking } from 'react-native';
import { makePhoto, PASSWORD } from '../../../backend/test/support/actors';
import { Deal, dealIn, today } from '../../../backend/test/support/bookings';
import { bodyOf } from '../../../backend/test/support/client';
import { startServer } from '../../../backend/test/support/server';

jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 20_000 });

let server;
let app;

beforeAll(async () => {
  server = await startServer();
  mockDevice.serverUrl = server.url;
  // Loaded now, because the client reads the server's address once.
  app = {
    App: require('../../App').default,
    ...require('../../src/api/queryClient'),
    ...require('../../src/services/navigationRef'),
    ...require('../../src/services/session'),
  };
  // The cache's clean-up timers would keep Jest from exiting.
  app.queryClient.setQueryDefaults([], { gcTime: Infinity });
  const { queries, mutations } = app.queryClient.getDefaultOptions();
  app.queryClient.setDefaultOptions({ queries, mutations: { ...mutations, gcTime: Infinity } });
  const photo = await makePhoto();
  ImagePicker.launchCameraAsync.mockImplementation(async () => pickedFile(photo));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  // A real server answers when it likes, and not inside React's act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await app.signOut();
  app.queryClient.clear();
  const errors = console.error.mock.calls.filter(([text]) => !/act\(/.test(text));
  console.error.mockClear();
  expect(errors).toEqual([]);
});

afterAll(() => server.stop());

const findButton = (name) => screen.findByRole('button', { name, disabled: false });
const press = async (name) => fireEvent.press(await findButton(name));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const navigate = (...route) => act(() => app.navigationRef.navigate(...route));
const currentScreen = () => app.navigationRef.getCurrentRoute().name;

async function openAppAs({ user, token, refreshToken }) {
  await app.beginSession({ user, accessToken: token, refreshToken });
  render(<app.App />);
  await screen.findByLabelText(/^Profile/, { includeHiddenElements: true });
}

test('a tenant signs in, finds a space nearby and requests it', async () => {
  const deal = await Deal.open(server, { space: { title: 'Cellar by the park' } });
  render(<app.App />);
  await press('Sign in');
  await type('Email', deal.tenant.user.email);
  await type('Password', PASSWORD);
  await press('Sign in');

  await press(/^Cellar by the park/);
  await press('Request storage');
  const startDate = await deal.dateAhead(3);
  await pickDate('Start date', toPickerDate(startDate));
  await type('Area', '2,5');
  await type('Declared value', '900');
  await press('Submit request');

  await screen.findByLabelText('Next step');
  const { items } = await bodyOf(deal.tenant.get('/bookings'));
  expect(items).toMatchObject([{ startDate, areaM2: 2.5, declaredValue: 90_000 }]);
});

test('a tenant checks in with a photo from the camera', async () => {
  const deal = await dealIn(server, 'accepted');
  await deal.addItem();
  await openAppAs(deal.tenant);
  navigate('BookingDetail', { bookingId: deal.id });
  await press('Check in');
  await press('Take photo: Bicycle');
  await press('Send check-in photos');

  await waitFor(() => expect(currentScreen()).toBe('BookingDetail'));
  const [{ items }] = (await deal.get()).checkEvents;
  await deal.host.get(items[0].photoUrls[0]).expect('Content-Type', 'image/jpeg');
});

test("an accepted booking opens its place in the phone's maps app", async () => {
  const deal = await dealIn(server, 'accepted');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openAppAs(deal.tenant);
  navigate('BookingDetail', { bookingId: deal.id });
  await press('Open in Maps');
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^(maps|geo):.*=52\.52,13\.405/));
});

test('a tenant files a claim, and hears what is wrong on the way', async () => {
  const deal = await dealIn(server, 'active');
  const incidentDate = await today(server);
  await openAppAs(deal.tenant);
  navigate('ClaimForm', { bookingId: deal.id });
  await pickDate('Incident date', toPickerDate(incidentDate));
  await type('Description', 'Water came in through the roof.');
  await press('Continue');
  await press('Continue');
  await type('Amount', '5000.01');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringContaining('€5,000.00'),
    { queue: true },
  );
  await type('Amount', '380');
  await press('Continue');
  await press('Take photo: Photos');
  await findButton('Remove photo 1');
  await press('Continue');
  await press('File claim');

  await waitFor(() => expect(currentScreen()).toBe('ClaimDetail'));
  const { items } = await bodyOf(deal.tenant.get(`/claims?bookingId=${deal.id}`));
  expect(items).toMatchObject([{ amount: 38_000, incidentDate, status: 'open' }]);
  await screen.findByText(new RegExp(items[0].reference));
});

test('a tap on a notification starts the app at its booking', async () => {
  const deal = await dealIn(server, 'ending');
  const data = { type: 'booking_accepted', bookingId: deal.id };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  await openAppAs(deal.tenant);
  await screen.findByLabelText('Next step');
  expect(app.navigationRef.getCurrentRoute().params).toEqual({ bookingId: deal.id });
});

testOnAndroid("Android's back button goes a step back in a claim, and then leaves it", async () => {
  const deal = await dealIn(server, 'active');
  await openAppAs(deal.tenant);
  navigate('ClaimForm', { bookingId: deal.id });
  await pickDate('Incident date', toPickerDate(await today(server)));
  await type('Description', 'Water came in through the roof.');
  await press('Continue');

  navigate('Notifications');
  pressAndroidBack();
  await screen.findByText('Which items were affected?');
  pressAndroidBack();
  expect(screen.getByDisplayValue('Water came in through the roof.')).toBeTruthy();
  pressAndroidBack();
  expect(currentScreen()).toBe('Explore');
});

test('the other screens draw, and a message goes out over the socket', async () => {
  const deal = await dealIn(server, 'active');
  const { id: claimId } = await deal.claim();
  const bookingId = deal.id;
  const visit = async (name, params) => {
    navigate(name, params);
    await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(app.navigationRef.getCurrentRoute().name).toBe(params?.screen ?? name);
    if (name !== 'Tabs') act(() => app.navigationRef.goBack());
  };

  await openAppAs(deal.tenant);
  for (const tab of ['Bookings', 'Inventory', 'Chat', 'Profile'])
    await visit('Tabs', { screen: tab });
  for (const name of ['Coverage', 'Claims', 'ItemForm']) await visit(name, { bookingId });
  await visit('ClaimDetail', { claimId });
  navigate('Conversation', { listingId: deal.listing.id });
  await type('Write a message', 'Is there a ramp?');
  // Send is off for a tick while the draft moves to the thread that the server has named.
  await waitFor(() => expect(app.queryClient.isFetching()).toBe(0));
  await press('Send');
  const threads = () => bodyOf(deal.host.get('/threads'));
  await waitFor(async () => expect((await threads()).items[0].lastMessage).toBeTruthy());
  await visit('Ratings', { userId: deal.host.user.id });
  for (const name of ['EditProfile', 'Verification', 'PaymentMethods', 'NotificationSettings']) {
    await visit(name);
  }

  cleanup();
  await openAppAs(deal.host);
  for (const tab of ['MySpaces', 'Requests', 'Earnings']) await visit('Tabs', { screen: tab });
  await visit('BookingDetail', { bookingId });
  await visit('ListingWizard', { listingId: deal.listing.id });
  await visit('PayoutAccount');
});
