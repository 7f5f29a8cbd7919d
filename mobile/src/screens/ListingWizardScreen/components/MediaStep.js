import { LISTING_LIMITS } from '@storage/rules';
import { MediaField } from '../../../components/form';

const { photos, videos } = LISTING_LIMITS;

export function MediaStep({ draft, problems, errors, change }) {
  return (
    <MediaField
      allowVideo
      label="Photos and videos"
      counter={undefined}
      hint={`Add 1 to ${photos} photos, and up to ${videos} short videos. The first photo is the cover.`}
      max={photos + videos}
      value={draft.media}
      error={errors.mediaUrls ?? problems.mediaUrls}
      onChange={(media) => change({ media })}
    />
  );
}
