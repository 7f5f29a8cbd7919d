import { BookingDetailScreen } from '../../screens/BookingDetailScreen';
import { BookingFormScreen } from '../../screens/BookingFormScreen';
import { BookingsScreen } from '../../screens/BookingsScreen';
import { CheckScreen } from '../../screens/CheckScreen';
import { RequestsScreen } from '../../screens/RequestsScreen';

export const tabs = [
  { name: 'Bookings', component: BookingsScreen },
  { name: 'Requests', component: RequestsScreen },
];

export const screens = [
  { name: 'BookingForm', component: BookingFormScreen, modal: true },
  { name: 'BookingDetail', component: BookingDetailScreen },
  { name: 'Check', component: CheckScreen, modal: true },
];
