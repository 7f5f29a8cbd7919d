import { ListingWizardScreen } from '../../screens/ListingWizardScreen';
import { MySpacesScreen } from '../../screens/MySpacesScreen';

export const tabs = [{ name: 'MySpaces', component: MySpacesScreen }];

export const screens = [{ name: 'ListingWizard', component: ListingWizardScreen, modal: true }];
