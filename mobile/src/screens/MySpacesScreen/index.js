import { EmptyState, PagedList } from '../../components/data';
import { TabScreen } from '../../components/layout';
import { Button } from '../../components/ui';
import { holdsEdits } from '../../hooks/listings/listingDraft';
import { useOwnListings, useUnfinishedListing } from '../../hooks/listings/useOwnListings';
import { useListingDrafts } from '../../services/drafts/listingDrafts';
import { SpaceCard } from './components/SpaceCard';
import { UnfinishedCard } from './components/UnfinishedCard';

export function MySpacesScreen({ navigation }) {
  const query = useOwnListings();
  const drafts = useListingDrafts(({ byKey }) => byKey);
  const unfinished = useUnfinishedListing();
  const newListing = {
    title: 'New listing',
    onPress: () => navigation.navigate('ListingWizard'),
  };
  // The empty state and the unfinished listing each bring their own way into the wizard.
  const isEmpty = query.data !== undefined && query.items.length === 0;

  return (
    <TabScreen
      title="My Spaces"
      action={!isEmpty && !unfinished && <Button pill {...newListing} />}
      scroll={false}
    >
      <PagedList
        query={query}
        header={unfinished && <UnfinishedCard draft={unfinished} onContinue={newListing.onPress} />}
        renderItem={({ item }) => (
          <SpaceCard listing={item} hasUnsavedChanges={holdsEdits(drafts[item.id])} />
        )}
        empty={
          unfinished ? null : (
            <EmptyState
              icon="home-outline"
              title="Earn from your spare space"
              message="List a garage, a basement or a room in five short steps."
              action={newListing}
            />
          )
        }
      />
    </TabScreen>
  );
}
