import { QueryPlaceholder } from '../../components/data';
import { Screen } from '../../components/layout';
import { useListing } from '../../hooks/listings/useListing';
import { Wizard } from './components/Wizard';

export function ListingWizardScreen({ route }) {
  const { listingId, step } = route.params ?? {};
  const query = useListing(listingId);

  // A copy from Explore has the town in place of the address, and must never be saved back.
  if (listingId && !query.data?.isExactLocation) {
    return (
      <Screen modal title="Edit listing">
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return <Wizard listing={query.data} firstStep={step} />;
}
