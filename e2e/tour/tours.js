import { randomUUID } from 'node:crypto';
import { button, chooseFiles, makeHost, PASSWORD, setOffline, text } from '../support';
import { back, booking, choose, close, closeSheet, press, tab, type } from './moves';
import { LONG_ITEM, titleOf } from './scene';

const addPhoto = (label) => async (page) => {
  await chooseFiles(button(page, `Choose from library: ${label}`));
  await button(page, 'Remove photo 1').waitFor();
};
const waitFor = (words) => (page) => text(page, words).first().waitFor();
const typeToday = (page, { today }) => type('Incident date', today)(page);
const signUpAnew = (page) => type('Email', `${randomUUID()}@example.com`)(page);
const goOn = press('Continue');
const next = press('Continue');

/**
 * A stop is its name, then the moves that reach it from the stop before. The name starts with the
 * screen's route. `stages` are the bookings that the tour needs, and `as` is who takes it.
 */
export const TOURS = {
  'a newcomer': {
    stages: [],
    stops: [
      ['Welcome', waitFor('Save up to 60%')],
      ['Welcome: sign in', press('Sign in')],
      ['Welcome: forgot password', press('Forgot password')],
      ['Welcome: errors', closeSheet, back, press('Create account'), press('Create account')],
      [
        'FirstRun',
        signUpAnew,
        type('Password', PASSWORD),
        press('Create account'),
        type('Your name', 'Ana Souza'),
      ],
      ['Explore: no location', goOn, waitFor("We don't have your location")],
      [
        'Explore: town only',
        type('Address or town', 'Birmingham'),
        press('Search'),
        waitFor('only the town'),
      ],
      ['Explore: districts', press('Districts')],
      ['Explore: other places', closeSheet, press('Not this one?')],
      ['Bookings: empty', closeSheet, tab('Bookings')],
      ['Inventory: empty', tab('Inventory')],
      ['Chat: empty', tab('Chat')],
      ['Claims: empty', tab('Profile'), press(/Insurance claims/)],
      ['Verification', back, press(/^ID verification/)],
      ['PaymentMethods: test cards', back, press(/^Payment methods/), press('Add a card')],
      ['MySpaces: empty', closeSheet, back, choose('radio', 'Host'), tab('My Spaces')],
      ['Requests: empty', tab('Requests')],
      ['Earnings: empty', tab('Earnings')],
      ['PayoutAccount', press(/^Payout account/)],
    ],
  },

  'a tenant who looks for a space': {
    as: 'tenant',
    stages: ['Ended'],
    stops: [
      ['Explore', waitFor(titleOf('Ended'))],
      ['Explore: filters', press('Filters')],
      ['Explore: sort', closeSheet, press(/^Sort/)],
      ['Explore: radius', closeSheet, press(/^Radius/)],
      ['Explore: map', closeSheet, press('Map'), press(/CHF/)],
      ['ListingDetail', press('List'), press(/^Ended/)],
      ['ListingDetail: photo', press('Photo 1 of 2')],
      [
        'BookingForm',
        closeSheet,
        press('Request storage'),
        type('Area', '120.5'),
        type('Declared value', '98765.43'),
      ],
      ['BookingForm: room', press(/^How much room/), press('More sofas'), press('More bikes')],
      ['BookingForm: errors', closeSheet, type('Area', '2000'), type('Declared value', 'a lot')],
      ['Bookings: draft', close, back, tab('Bookings')],
      ['Profile', tab('Profile')],
      ['EditProfile', press('Edit profile')],
      ['EditProfile: discard', type('Your name', 'Maxi'), close],
      ['Ratings', press(/^Discard/), press(/^Ratings received/)],
      ['Notifications', back, press(/^Notifications/)],
      ['NotificationSettings', back, press(/^Notification settings/)],
      ['Email', back, press(/^Email/)],
      ['Password', back, press('Change password'), press('Save password')],
      ['PaymentMethods', close, press(/^Payment methods/)],
      ['PaymentMethods: remove', press(/^Remove .* ending in/)],
      ['Profile: delete', closeSheet, back, press('Delete account')],
    ],
  },

  'a tenant with bookings': {
    as: 'tenant',
    stages: ['Unpaid', 'Accepted', 'Ending', 'Ended'],
    stops: [
      ['Bookings', tab('Bookings')],
      ['BookingDetail: pay', booking('Unpaid'), press('Pay now')],
      ['BookingDetail: accepted', closeSheet, back, booking('Accepted')],
      ['BookingDetail: declared value', press('Correct declared value')],
      ['BookingDetail: cancel', closeSheet, press('Cancel')],
      ['BookingDetail: drop-off', closeSheet, press(/^Agree a drop-off/), choose('radio', ':00')],
      ['Check: in', closeSheet, press('Check in'), addPhoto('Bicycle')],
      ['Check: new item', (page) => chooseFiles(button(page, 'Add by photo')), waitFor('Retake')],
      ['Check: discard item', back],
      ['Check: out', press('Discard'), close, back, booking('Ending'), press('Check out')],
      ['BookingDetail: rate', close, back, booking('Ended'), press('Rate')],
      ['Inventory: bookings', closeSheet, back, tab('Inventory'), press(/^Booking:/)],
      ['Inventory', choose('radio', 'Accepted:')],
      ['ItemForm', press(new RegExp(`^${LONG_ITEM}`))],
      ['ItemForm: category', press(/^Category/)],
      ['ItemForm: delete', closeSheet, press(/^Delete/)],
      ['ItemForm: discard', closeSheet, type('Name', 'Sideboard'), close],
      ['Inventory: offline', closeSheet, (page) => setOffline(page, true), press('Save item')],
      ['Profile: unsent work', tab('Profile'), press('Sign out')],
    ],
  },

  'a tenant who claims': {
    as: 'tenant',
    stages: ['Active'],
    stops: [
      ['Chat', tab('Chat')],
      ['Conversation', press(/Active:/), waitFor('I am so sorry')],
      ['BookingDetail: active', back, tab('Bookings'), booking('Active')],
      ['BookingDetail: notice', press('Give notice')],
      ['Coverage', closeSheet, press('View coverage')],
      ['ClaimDetail: decided', press(/Partly approved/)],
      ['ClaimDetail: appeal', press('Appeal the decision'), type('Note', LONG_ITEM)],
      ['ClaimDetail: unsent', closeSheet],
      ['ClaimDetail: discard', press('Discard')],
      ['Claims', closeSheet, back, back, back, tab('Profile'), press(/Insurance claims/)],
      ['ClaimDetail: open', press(/1,111\.11/)],
      ['ClaimDetail: evidence', press('Add evidence')],
      ['ClaimDetail: withdraw', closeSheet, press('Withdraw claim')],
      ['ClaimForm: booking', closeSheet, back, press('File a claim')],
      [
        'ClaimForm: incident',
        press(/You can claim up to/),
        choose('radio', 'Theft'),
        typeToday,
        type('Description', 'The bicycle is gone.'),
      ],
      ['ClaimForm: items', goOn, choose('checkbox', 'Grandmother')],
      ['ClaimForm: unlisted', press('Add something unlisted'), type('Unlisted thing 1', 'Sleigh')],
      ['ClaimForm: too much', goOn, type('Amount: Sleigh', '111.11')],
      ['ClaimForm: trim', press(/^Trim to/)],
      [
        'ClaimForm: photos',
        closeSheet,
        type(`Amount: ${LONG_ITEM}`, '1000'),
        goOn,
        addPhoto('Photos'),
      ],
      ['ClaimForm: review', goOn],
      ['ClaimForm: similar', press('File claim'), waitFor('Is this a separate claim?')],
      ['ClaimForm: discard', closeSheet, press('Discard draft')],
    ],
  },

  'a host with bookings': {
    as: 'host',
    stages: ['Requested', 'Submitted', 'Active'],
    stops: [
      ['MySpaces', waitFor(titleOf('Active'))],
      ['MySpaces: delete', press('Delete')],
      [
        'ListingWizard: discard',
        closeSheet,
        press('Edit'),
        type('Title', 'Cellar'),
        press('Discard changes'),
      ],
      ['Requests', press('Discard'), tab('Requests')],
      ['BookingDetail: request', booking('Requested')],
      ['BookingDetail: decline', press('Decline')],
      ['Check: confirm', closeSheet, back, press('Confirm check-in')],
      ['Check: send back', press('Send back')],
      ['Earnings', closeSheet, close, tab('Earnings')],
    ],
  },

  'a host whose stays change': {
    as: 'host',
    stages: ['Proposed', 'Collected'],
    stops: [
      ['Check: confirm out', tab('Requests'), press('Confirm check-out')],
      ['BookingDetail: records', close, booking('Proposed'), press('Check photos')],
      ['BookingDetail: proposal', press('Review proposal')],
      ['BookingDetail: counter', press('Suggest another')],
    ],
  },

  'a host who lists a space': {
    as: (server) => makeHost(server, { payout: null }),
    stages: [],
    stops: [
      ['ListingWizard: type', press('New listing'), next],
      [
        'ListingWizard: address',
        choose('radio', 'Warehouse'),
        type('Title', titleOf('New')),
        next,
        type('Address', 'Bahnhofquai 128b, Zürich'),
        press('Find address'),
        waitFor('We found only the town'),
      ],
      [
        'ListingWizard: price',
        press('Confirm pin'),
        next,
        type('Total area', '987.5'),
        type('Price', '1234.56'),
      ],
      ['ListingWizard: currency', press(/^Currency/)],
      ['ListingWizard: access', closeSheet, next],
      ['ListingWizard: media', next, addPhoto('Photos and videos')],
      ['MySpaces: unfinished', close],
      ['MySpaces: discard', press('Discard')],
      ['ListingWizard: blocked', closeSheet, goOn, press('Publish'), waitFor('Not ready')],
    ],
  },
};
