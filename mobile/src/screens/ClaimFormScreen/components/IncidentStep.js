import { CLAIM_LIMITS, countCharacters, coveredDates } from '@storage/rules';
import { ChipGroup, DatePickerField, TextField } from '../../../components/form';
import { CAUSE_OPTIONS } from '../../../components/insurance/claimWords';
import { Column } from '../../../components/ui';
import { showDate, showNumber } from '../../../utils/format';
import { useStyles } from '../ClaimFormScreen.styles';

function describeCoveredDays({ first, last }) {
  if (first === last) return `Only ${showDate(first)} is covered.`;
  return `Covered days: ${showDate(first)} to ${showDate(last)}. Not sure? Pick the last day it could have been.`;
}

export function IncidentStep({ form: { booking, now, draft, edit }, steps: { errors } }) {
  const styles = useStyles();
  const days = coveredDates(booking, now);
  const length = countCharacters(draft.description);
  const { minText, maxText } = CLAIM_LIMITS;

  return (
    <Column style={styles.fields}>
      <ChipGroup
        optional
        clearable
        label="Cause"
        options={CAUSE_OPTIONS}
        value={draft.cause}
        error={errors.cause}
        onChange={(cause) => edit({ cause })}
      />
      {draft.cause === 'theft' && (
        <TextField
          optional
          label="Police reference"
          hint="Report the theft to the police. You can add the number later, as evidence."
          autoCapitalize="characters"
          autoCorrect={false}
          value={draft.policeReference}
          error={errors.policeReference}
          onChangeText={(policeReference) => edit({ policeReference })}
        />
      )}
      <DatePickerField
        label="Incident date"
        hint={describeCoveredDays(days)}
        min={days.first}
        max={days.last}
        value={draft.incidentDate}
        error={errors.incidentDate}
        onChange={(incidentDate) => edit({ incidentDate })}
      />
      <TextField
        multiline
        label="Description"
        placeholder="What did you find, and what is lost or damaged?"
        counter={
          length < minText
            ? `At least ${minText} characters`
            : `${showNumber(length)} of ${showNumber(maxText)}`
        }
        value={draft.description}
        error={errors.description}
        onChangeText={(description) => edit({ description })}
      />
    </Column>
  );
}
