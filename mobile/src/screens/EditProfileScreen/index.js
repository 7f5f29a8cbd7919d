import { usePreventRemove } from '@react-navigation/native';
import { profileChecks } from '@storage/rules';
import { useEffect, useState } from 'react';
import { MediaField, TextField } from '../../components/form';
import { Screen } from '../../components/layout';
import { Button, ConfirmSheet, Notice } from '../../components/ui';
import { useUpdateMe } from '../../hooks/account/useAccount';
import { useMe } from '../../hooks/account/useMe';
import { useForm } from '../../hooks/useForm';
import { useOfflineReason } from '../../hooks/useOnline';
import { discardAttachments, ensureAllUploaded } from '../../services/media';

const CHECKS = { displayName: profileChecks.displayName };

export function EditProfileScreen({ navigation }) {
  const me = useMe();
  const update = useUpdateMe();
  const offlineReason = useOfflineReason();
  const [opened] = useState({
    displayName: me.displayName,
    photos: me.photoUrl ? [me.photoUrl] : [],
  });
  const form = useForm(CHECKS, opened);
  const { photos } = form.values;
  const [isAsking, setIsAsking] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(form.isChanged && !isFinished, () => setIsAsking(true));

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function finish() {
    discardAttachments(form.latest().photos);
    setIsFinished(true);
  }

  const save = () =>
    form.submit(async () => {
      // Another device may have changed the rest meanwhile.
      const touched = {};
      if (photos[0] !== opened.photos[0])
        touched.photoUrl = (await ensureAllUploaded(photos))[0] ?? null;
      // The user may have typed on while the photo went up.
      const { displayName } = form.latest();
      if (displayName.trim() !== opened.displayName) touched.displayName = displayName;
      if (Object.keys(touched).length > 0) await update.mutateAsync(touched);
      finish();
    });

  return (
    <Screen
      modal
      title="Edit profile"
      footer={<Button title="Save" disabledReason={offlineReason} onPress={save} />}
    >
      <TextField
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...form.textProps('displayName')}
      />
      <MediaField
        optional
        label="Profile photo"
        max={1}
        value={photos}
        onChange={(chosen) => form.set('photos', chosen)}
      />
      {form.failure && <Notice tone="danger" message={form.failure.message} />}
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Discard your changes?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={finish}
        onClose={() => setIsAsking(false)}
      />
    </Screen>
  );
}
