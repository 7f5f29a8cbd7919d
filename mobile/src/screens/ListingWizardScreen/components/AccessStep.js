import { accessSlotCheck, LISTING_LIMITS } from '@storage/rules';
import { ChipGroup, FieldError, SelectField } from '../../../components/form';
import { AccessHours } from '../../../components/listings/AccessHours';
import { FACILITY_OPTIONS, WEEK } from '../../../components/listings/labels';
import { Button, Card, Fill, Row, Text } from '../../../components/ui';
import { NO_DAY } from '../../../hooks/listings/listingDraft';

const MAX_PERIODS = LISTING_LIMITS.accessSlots / WEEK.length;
const NEW_PERIOD = { weekdays: [], from: '10:00', to: '16:00' };
const DAY_OPTIONS = WEEK.map(({ weekday, short }) => ({ value: weekday, label: short }));

const HALF_HOURS = Array.from({ length: 49 }, (_, index) => {
  const hour = String(Math.floor(index / 2)).padStart(2, '0');
  return `${hour}:${index % 2 ? '30' : '00'}`;
});

// A time set through the API may fall between two of ours.
const timeOptions = (current) =>
  [...new Set([...HALF_HOURS, current])].sort().map((time) => ({ value: time, label: time }));

const problemOf = ({ from, to }) => accessSlotCheck({ weekday: 0, from, to });

function PeriodCard({ period, number, needsDays, onChange, onRemove }) {
  const timeField = (label, field) => (
    <Fill>
      <SelectField
        label={label}
        options={timeOptions(period[field])}
        value={period[field]}
        onChange={(time) => onChange({ ...period, [field]: time })}
      />
    </Fill>
  );
  return (
    <Card label={`Access hours ${number}`}>
      <ChipGroup
        multiple
        label="Access days"
        options={DAY_OPTIONS}
        value={period.weekdays}
        error={needsDays && period.weekdays.length === 0 && NO_DAY}
        onChange={(weekdays) => onChange({ ...period, weekdays })}
      />
      <Row gap={12}>
        {timeField('From', 'from')}
        {timeField('Until', 'to')}
      </Row>
      <FieldError error={problemOf(period)} />
      {onRemove && <Button guarded variant="ghost" title="Remove these hours" onPress={onRemove} />}
    </Card>
  );
}

export function AccessStep({ draft: { facilities, periods }, fields, problems, errors, change }) {
  const replace = (old) => (changed) =>
    change({ periods: periods.map((period) => (period === old ? changed : period)) });
  const remove = (old) => () => change({ periods: periods.filter((period) => period !== old) });
  const needsDays = errors.accessHours === NO_DAY;

  return (
    <>
      <ChipGroup
        multiple
        optional
        label="Facilities"
        options={FACILITY_OPTIONS}
        value={facilities}
        onChange={(chosen) => change({ facilities: chosen })}
      />
      {periods.map((period, index) => (
        <PeriodCard
          // The card that moves up must count as new, or a double tap would remove it too.
          key={`${index} of ${periods.length}`}
          period={period}
          number={index + 1}
          needsDays={needsDays}
          onChange={replace(period)}
          onRemove={periods.length > 1 && remove(period)}
        />
      ))}
      {!needsDays && !periods.some(problemOf) && <FieldError error={errors.accessHours} />}
      {periods.length > 1 && !problems.accessHours && (
        <Card label="What tenants see">
          <Text variant="strong">What tenants see</Text>
          <AccessHours slots={fields.accessHours} />
        </Card>
      )}
      {periods.length < MAX_PERIODS && (
        <Button
          pill
          variant="secondary"
          icon="add"
          title="Add other hours"
          onPress={() => change({ periods: [...periods, { ...NEW_PERIOD }] })}
        />
      )}
    </>
  );
}
