import { CLAIM_LIMITS } from '@storage/rules';
import { DocumentField, FieldError, MediaField } from '../../../components/form';
import { ClaimFlags } from '../../../components/insurance/ClaimParts';
import { PhotoStrip } from '../../../components/media';
import { Card, Column, Icon, Row, Text, Touchable } from '../../../components/ui';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { TILE_SIZE, useStyles } from '../ClaimFormScreen.styles';

function Captioned({ caption, children }) {
  return (
    <Column gap={4}>
      {children}
      <Text center variant="caption" tone="muted">
        {caption}
      </Text>
    </Column>
  );
}

/** A line's photo from before, beside the place for the same view now. */
function MatchingPhoto({ line, form: { draft, edit, editLine } }) {
  const styles = useStyles();
  const { id, name, item, photos, checkInPhotoUrls } = line;
  const picker = useFilePicker({
    key: id,
    source: 'camera',
    keepWhole: true,
    onAdd(ids) {
      edit({ photos: [...draft.photos, ...ids] });
      editLine(id, { photos: ids });
    },
  });
  const takePhoto = () =>
    draft.photos.length < CLAIM_LIMITS.photos
      ? picker.pick()
      : picker.setProblem(`A claim takes ${CLAIM_LIMITS.photos} photos. Remove one below.`);

  return (
    <Card label={name} style={styles.item}>
      <Row wrap>
        <Text variant="strong" style={styles.photoName}>
          {name}
        </Text>
        <Row>
          {checkInPhotoUrls.length > 0 && (
            <Captioned caption={item.addedAfterCheckIn ? 'Before' : 'Check-in'}>
              <PhotoStrip
                sources={checkInPhotoUrls.slice(0, 1)}
                label={`${name} before`}
                size={TILE_SIZE}
              />
            </Captioned>
          )}
          <Captioned caption="Now">
            {photos.length > 0 ? (
              <PhotoStrip sources={photos.slice(0, 1)} label={`${name} now`} size={TILE_SIZE} />
            ) : (
              <Touchable
                aria-label={`Take photo: ${name}`}
                onPress={takePhoto}
                style={styles.cameraTile}
              >
                <Icon name="camera" size={24} tone="accent" />
              </Touchable>
            )}
          </Captioned>
        </Row>
      </Row>
      <FieldError error={picker.problem} />
      <ClaimFlags flags={line.flags} />
    </Card>
  );
}

export function PhotosStep({ form, steps: { errors } }) {
  const styles = useStyles();
  const { draft, lines, edit } = form;
  return (
    <Column style={styles.fields}>
      {lines.length > 0 && (
        <Column gap={8}>
          {lines.map((line) => (
            <MatchingPhoto key={line.id} line={line} form={form} />
          ))}
        </Column>
      )}
      <MediaField
        label="Photos"
        hint={`At least one, and up to ${CLAIM_LIMITS.photos}. Paper receipts and screenshots go here too.`}
        max={CLAIM_LIMITS.photos}
        value={draft.photos}
        error={errors.photoUrls}
        onChange={(photos) => edit({ photos })}
      />
      <DocumentField
        optional
        label="Receipts and quotes"
        max={CLAIM_LIMITS.documents}
        value={draft.documents}
        names={draft.documentNames}
        error={errors.documentUrls}
        onChange={(documents) => edit({ documents })}
      />
    </Column>
  );
}
