import { countCharacters, ratingChecks } from '@storage/rules';
import { showToast } from '../../../device/toast';
import { ratingDrafts } from '../../../services/drafts/bookingDrafts';
import { TextField } from '../../form';
import { StarsInput } from '../../ui';
import { nameOf, otherRole } from '../bookingWords';
import { ActionSheet } from './ActionSheet';

export function RateSheet({ booking, onClose }) {
  const { stars = 0, comment = '' } = ratingDrafts.useDraft(booking.id);
  const change = (changes) => ratingDrafts.change(booking.id, changes);
  const commentProblem = ratingChecks.comment(comment);

  function thank() {
    ratingDrafts.drop(booking.id);
    showToast('Thanks for your rating');
  }

  return (
    <ActionSheet
      booking={booking}
      action="rate"
      body={{ stars, comment }}
      title={`Rate ${nameOf(booking, otherRole(booking))}`}
      message="Your rating shows on their profile. You can rate once, and can't change it."
      confirmLabel="Send rating"
      disabled={Boolean(commentProblem)}
      disabledReason={ratingChecks.stars(stars) && 'Choose your stars first'}
      onDone={thank}
      onClose={onClose}
    >
      <StarsInput value={stars} onChange={(chosen) => change({ stars: chosen })} />
      <TextField
        multiline
        optional
        label="Comment"
        value={comment}
        counter={
          comment ? `${countCharacters(comment)} of ${ratingChecks.comment.schema.maxLength}` : null
        }
        error={commentProblem}
        onChangeText={(text) => change({ comment: text })}
      />
    </ActionSheet>
  );
}
