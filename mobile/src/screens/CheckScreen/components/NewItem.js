import { useRef, useState } from 'react';
import { MoneyField, TextField } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { Photo } from '../../../components/media';
import { Button, ConfirmSheet, Fill, Notice, Row, Text } from '../../../components/ui';
import { UNUSABLE } from '../../../services/media/preparation';
import { useAttachments } from '../../../stores/attachments';
import { showCount } from '../../../utils/format';
import { styles } from '../CheckScreen.styles';

/** Short enough to stay in view above the keyboard. */
export function NewItem({ adding, currency, listed }) {
  const { item, problems, change } = adding;
  const valueInput = useRef();
  const [isAsking, setIsAsking] = useState(false);
  const [photo] = item.photos;
  const isUnusable = useAttachments(({ byId }) => byId[photo]?.error?.code === UNUSABLE);
  const photoProblem = isUnusable ? "This photo can't be used. Retake it." : adding.cameraProblem;
  const isReady = Boolean(photo) && !isUnusable && !problems.name && !problems.value;
  const isBlank = !photo && !item.name && !item.valueText;

  const footer = (
    <Row wrap gap={12}>
      <Button
        variant="secondary"
        title="Finish"
        label="Save and finish"
        disabled={!isReady && !isBlank}
        onPress={isBlank ? adding.discard : adding.saveAndFinish}
        style={styles.narrow}
      />
      <Button
        icon="camera-outline"
        title="Next item"
        disabled={!isReady}
        onPress={adding.saveAndGoOn}
        style={styles.wide}
      />
    </Row>
  );

  return (
    <Screen
      title={`Item ${listed + 1}`}
      footer={footer}
      onBack={isBlank ? adding.discard : () => setIsAsking(true)}
    >
      <Row gap={12}>
        <Photo source={photo} icon="camera-outline" label="The new item" style={styles.newPhoto} />
        <Fill>
          <Text aria-live="polite" variant="small" tone="muted">
            {listed > 0 ? `${showCount(listed, 'item')} listed so far` : 'Your first item'}
          </Text>
        </Fill>
        <Button
          pill
          variant="secondary"
          title={photo ? 'Retake' : 'Take photo'}
          onPress={adding.takePhoto}
        />
      </Row>
      {Boolean(photoProblem) && <Notice tone="danger" message={photoProblem} />}
      <TextField
        // Each new photo brings the cursor back here.
        key={photo}
        autoFocus={Boolean(photo)}
        label="Name"
        placeholder="Box of books"
        returnKeyType="next"
        submitBehavior="submit"
        value={item.name}
        error={item.name.trim() && problems.name}
        onChangeText={(name) => change({ name })}
        onSubmitEditing={() => valueInput.current.focus()}
      />
      <MoneyField
        ref={valueInput}
        label="Value"
        currency={currency}
        hint="What it is worth today, not its price new."
        value={item.valueText}
        error={item.valueText.trim() && problems.value}
        onChangeText={(valueText) => change({ valueText })}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title="Discard this item?"
        message="The items before it are saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={adding.discard}
        onClose={() => setIsAsking(false)}
      />
    </Screen>
  );
}
