import { CLAIM_LIMITS } from '@storage/rules';
import { MediaField } from '../../../components/form';

export function PhotosStep({ form: { draft, edit }, steps }) {
  return (
    <MediaField
      label="Photos"
      hint={`Up to ${CLAIM_LIMITS.photos}. The host can't see them.`}
      max={CLAIM_LIMITS.photos}
      value={draft.photos}
      error={steps.errorOf('photoUrls')}
      onChange={(photos) => edit({ photos })}
    />
  );
}
