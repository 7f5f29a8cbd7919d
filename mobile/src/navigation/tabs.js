export const TABS = {
  Explore: { title: 'Explore', icon: 'search' },
  Bookings: { title: 'Bookings', icon: 'calendar' },
  Inventory: { title: 'Inventory', icon: 'cube' },
  MySpaces: { title: 'My Spaces', icon: 'home' },
  Requests: { title: 'Requests', icon: 'file-tray' },
  Earnings: { title: 'Earnings', icon: 'wallet' },
  Chat: { title: 'Chat', icon: 'chatbubbles' },
  Profile: { title: 'Profile', icon: 'person' },
};

export const TABS_BY_ROLE = {
  tenant: ['Explore', 'Bookings', 'Inventory', 'Chat', 'Profile'],
  host: ['MySpaces', 'Requests', 'Earnings', 'Chat', 'Profile'],
};
