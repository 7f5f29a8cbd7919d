export const TOPIC_LOOKS = {
  bookings: { icon: 'calendar', title: 'Bookings', subtitle: 'Requests, check-ins and notice' },
  payments: { icon: 'card', title: 'Payments', subtitle: 'Charges, refunds and payouts' },
  insurance: { icon: 'shield-checkmark', title: 'Insurance', subtitle: 'Coverage and claims' },
  messages: { icon: 'chatbubble', title: 'Messages', subtitle: 'New chat messages' },
  account: { icon: 'person', title: 'Account', subtitle: 'ID checks and suspensions' },
};
