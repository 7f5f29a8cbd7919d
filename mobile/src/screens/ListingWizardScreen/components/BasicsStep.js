import { countCharacters, LISTING_LIMITS } from '@storage/rules';
import { ChipGroup, TextField } from '../../../components/form';
import { SPACE_TYPE_OPTIONS } from '../../../components/listings/labels';

export function BasicsStep({ draft, errors, change }) {
  const counterOf = (field) =>
    draft[field] ? `${countCharacters(draft[field])} / ${LISTING_LIMITS[field]}` : undefined;
  return (
    <>
      <ChipGroup
        label="Type of space"
        options={SPACE_TYPE_OPTIONS}
        value={draft.type}
        error={errors.type}
        onChange={(type) => change({ type })}
      />
      <TextField
        label="Title"
        placeholder="Dry garage near the station"
        counter={counterOf('title')}
        value={draft.title}
        error={errors.title}
        onChangeText={(title) => change({ title })}
      />
      <TextField
        multiline
        optional
        label="Description"
        placeholder="How do tenants get in, and what fits through the door?"
        counter={counterOf('description')}
        value={draft.description}
        error={errors.description}
        onChangeText={(description) => change({ description })}
      />
    </>
  );
}
