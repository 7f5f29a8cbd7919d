import { showCount, showNumber } from '../../utils/format';
import { Row } from './Boxes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SCALE = [1, 2, 3, 4, 5];
const CENTRED = { alignItems: 'center', justifyContent: 'center' };

function Star({ isLit, size }) {
  return (
    <Icon name={isLit ? 'star' : 'star-outline'} size={size} tone={isLit ? 'star' : 'muted'} />
  );
}

export function Stars({ value }) {
  return (
    <Row accessible role="img" aria-label={`${value} out of 5 stars`} gap={2}>
      {SCALE.map((step) => (
        <Star key={step} isLit={step <= value} size={16} />
      ))}
    </Row>
  );
}

export function StarsInput({ value, onChange }) {
  return (
    <Row role="radiogroup" aria-label="Stars">
      {SCALE.map((step) => (
        <Touchable
          key={step}
          role="radio"
          aria-label={showCount(step, 'star')}
          aria-checked={step === value}
          onPress={() => onChange(step)}
          style={CENTRED}
        >
          <Star isLit={step <= value} size={32} />
        </Touchable>
      ))}
    </Row>
  );
}

export function RatingSummary({ average, count }) {
  if (!count) {
    return (
      <Text variant="small" tone="muted">
        No ratings yet
      </Text>
    );
  }
  const label = `Rated ${showNumber(average)} out of 5, ${showCount(count, 'rating')}`;
  return (
    <Row accessible role="img" aria-label={label} gap={4}>
      <Star isLit size={14} />
      <Text variant="label">{showNumber(average)}</Text>
      <Text variant="small" tone="muted">
        ({count})
      </Text>
    </Row>
  );
}
