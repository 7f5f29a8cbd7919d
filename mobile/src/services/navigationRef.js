import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Closes every pushed screen and shows one of the active role's tabs. */
export const openTab = (name) => navigationRef.navigate('Tabs', { screen: name }, { pop: true });
