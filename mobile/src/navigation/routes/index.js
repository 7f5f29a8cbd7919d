// Each feature lists its tabs, its stack screens, and hooks that run while someone is signed in.
import * as account from './account';
import * as bookings from './bookings';
import * as chat from './chat';
import * as explore from './explore';
import * as hosting from './hosting';
import * as insurance from './insurance';
import * as inventory from './inventory';

const features = [account, bookings, chat, explore, hosting, insurance, inventory];

export const tabScreens = features.flatMap((feature) => feature.tabs ?? []);
export const stackScreens = features.flatMap((feature) => feature.screens ?? []);
export const backgroundEffects = features.flatMap((feature) => feature.effects ?? []);
