import { ExploreScreen } from '../../screens/ExploreScreen';
import { ListingDetailScreen } from '../../screens/ListingDetailScreen';

export const tabs = [{ name: 'Explore', component: ExploreScreen }];

export const screens = [{ name: 'ListingDetail', component: ListingDetailScreen }];
