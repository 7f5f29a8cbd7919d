export { useBooking, useBookings, useListedBooking } from './useBooking';
export { useBookingAction, useCorrectDeclaredValue } from './useBookingAction';
export { useBookingGroups } from './useBookingGroups';
export { useBookingRequest } from './useBookingRequest';
export { lastSubmission, submittedItemsById, useSpentDraftCleanup } from './checkDraft';
export { useHostCheck } from './useHostCheck';
export { useTenantCheck } from './useTenantCheck';
export { NEEDS_YOU } from './groupBookings';
