export const ID_STATUS_LOOKS = {
  none: {
    label: 'Not started',
    tone: 'accent',
    icon: 'id-card-outline',
    title: 'Verify your ID',
    message:
      'Everyone who books or lists a space is checked once. Send a photo of your passport, ID card or driving licence.',
    action: 'Start ID check',
  },
  pending: {
    label: 'Pending',
    tone: 'warning',
    icon: 'hourglass-outline',
    title: 'Your ID check is pending',
    message: 'Support looks at the photo you sent. You get a notification when it is decided.',
    action: 'Send another photo',
  },
  verified: {
    label: 'Verified',
    tone: 'success',
    icon: 'shield-checkmark',
    title: 'You are verified',
    message: 'Hosts and tenants now see a tick beside your name.',
  },
  failed: {
    label: 'Failed',
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: "We couldn't verify your ID",
    message: 'Try again with a sharp photo that shows the whole document.',
    action: 'Try again',
  },
};
