import { FieldError, TextField } from '../../../components/form';
import { hasStreetMap, Pin, PlaceMap } from '../../../components/map';
import { Button, Notice, Row } from '../../../components/ui';
import { awaitsLookup } from '../../../hooks/listings/listingDraft';
import { useStyles } from '../ListingWizardScreen.styles';

const VIEW_KM = 1;
const INSETS = { top: 16, bottom: 16, side: 16 };

const ADVICE = hasStreetMap
  ? 'Tap the map where your space is, or confirm the pin as it stands.'
  : 'Use your position if you are at the space, or confirm the pin as it stands.';

const showPoint = ({ lat, lon }) =>
  `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;

function PinStatus({ draft, error, hasLookupFailed, onConfirm }) {
  const { pin, match, isPinConfirmed } = draft;
  if (isPinConfirmed) {
    const message = [match && `Address matched: ${match.address}`, `Pin: ${showPoint(pin)}`];
    return (
      <Notice tone="success" title="The pin is set" message={message.filter(Boolean).join('\n')} />
    );
  }
  const tone = error ? 'danger' : 'warning';
  // The old pin may be in another town, and a map without streets wouldn't show it.
  if (awaitsLookup(draft) && !hasLookupFailed) {
    return (
      <Notice tone={tone} title="The address has changed" message="Find it to check the pin." />
    );
  }
  return (
    <Notice
      tone={tone}
      title={match ? `We found only the town: ${match.address}` : 'Is the pin still right?'}
      message={error?.message ?? ADVICE}
      action={{ title: 'Confirm pin', onPress: onConfirm }}
    />
  );
}

export function AddressStep({ draft, errors, change, pinFinder: { byAddress, byDevice } }) {
  const styles = useStyles();

  function editAddress(address) {
    byAddress.reset();
    change({ address, match: null, isPinConfirmed: false });
  }

  function find() {
    byDevice.reset();
    byAddress.mutate(draft);
  }

  function locate() {
    byAddress.reset();
    byDevice.mutate();
  }

  return (
    <>
      <TextField
        label="Address"
        placeholder="Street, number and town"
        hint="Hidden until you accept a booking."
        autoComplete="street-address"
        enterKeyHint="search"
        value={draft.address}
        error={byAddress.error ?? errors.address}
        onChangeText={editAddress}
        onSubmitEditing={find}
      />
      <Row wrap>
        <Button
          pill
          variant="secondary"
          icon="search"
          title="Find address"
          busy={byAddress.isPending}
          onPress={find}
          style={styles.grow}
        />
        <Button
          pill
          variant="secondary"
          icon="navigate-outline"
          title="Use my position"
          busy={byDevice.isPending}
          onPress={locate}
          style={styles.grow}
        />
      </Row>
      <FieldError
        error={byDevice.error ?? (draft.pin || errors.address ? undefined : errors.lat)}
      />
      {draft.pin && (
        <>
          <PlaceMap
            label="Map. Press it to move the pin"
            centre={draft.mapCentre}
            viewKm={VIEW_KM}
            insets={INSETS}
            markers={[{ id: 'pin', point: draft.pin, isRaised: true, content: <Pin /> }]}
            onPress={(pin) => change({ pin, isPinConfirmed: true })}
            fallback={null}
            style={styles.map}
          />
          <PinStatus
            draft={draft}
            error={errors.lat}
            hasLookupFailed={byAddress.isError}
            onConfirm={() => change({ isPinConfirmed: true })}
          />
        </>
      )}
    </>
  );
}
