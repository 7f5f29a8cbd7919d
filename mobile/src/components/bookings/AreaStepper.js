import { AREA_STEP_M2, boxesThatFit } from '@storage/rules';
import { StyleSheet } from 'react-native';
import { FIELD_MIN_HEIGHT, fonts, radii } from '../../theme';
import { Field, TextField } from '../form';
import { Fill, IconButton, Row } from '../ui';
import { areaAsText, readArea, showArea, showNumber } from '../../utils/format';

export function AreaStepper({ text, mostM2, error, onChange, ...field }) {
  const { value: areaM2 = 0 } = readArea(text);
  const mostSteps = Math.floor(mostM2 / AREA_STEP_M2);
  const stepsBelow = Math.min(Math.ceil(areaM2 / AREA_STEP_M2) - 1, mostSteps);
  const stepsAbove = Math.floor(areaM2 / AREA_STEP_M2) + 1;
  const stepTo = (steps) => onChange(areaAsText(steps * AREA_STEP_M2));
  const hint =
    areaM2 > 0
      ? `Fits about ${showNumber(boxesThatFit(areaM2))} boxes`
      : `${showArea(1)} fits about ${boxesThatFit(1)} boxes`;

  return (
    <Field {...field} error={error} hint={!error && hint}>
      <Row>
        <IconButton
          variant="filled"
          icon="remove"
          label="Less area"
          disabled={stepsBelow < 1}
          onPress={() => stepTo(stepsBelow)}
          style={styles.step}
        />
        <Fill>
          <TextField
            hideLabel
            label="Area"
            inputMode="decimal"
            autoCorrect={false}
            placeholder="0"
            suffix="m²"
            value={text}
            aria-invalid={Boolean(error)}
            onChangeText={onChange}
            style={styles.area}
          />
        </Fill>
        <IconButton
          variant="filled"
          icon="add"
          label="More area"
          disabled={stepsAbove > mostSteps}
          onPress={() => stepTo(stepsAbove)}
          style={styles.step}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  step: { width: FIELD_MIN_HEIGHT, height: FIELD_MIN_HEIGHT, borderRadius: radii.control },
  area: { fontFamily: fonts.bold, fontSize: 22, textAlign: 'center' },
});
