import { Avatar, Card, Column, Fill, Text } from '../../../components/ui';
import { showNumber } from '../../../utils/format';
import { useStyles } from '../ProfileScreen.styles';

export function Identity({ me }) {
  const styles = useStyles();
  const statistics = [
    ['Average stars', me.ratingCount ? showNumber(me.ratingAvg) : '–'],
    [me.ratingCount === 1 ? 'Rating' : 'Ratings', me.ratingCount],
    ['Member since', new Date(me.createdAt).getFullYear()],
  ];

  return (
    <>
      <Column style={styles.identity}>
        <Avatar user={me} size={92} />
        <Column gap={2} style={{ maxWidth: '100%' }}>
          <Text center variant="figure">
            {me.displayName}
          </Text>
          {Boolean(me.email) && (
            <Text center variant="small" tone="muted" numberOfLines={1}>
              {me.email}
            </Text>
          )}
        </Column>
      </Column>
      <Card style={styles.statistics}>
        {statistics.map(([label, value], index) => (
          <Fill
            key={label}
            accessible
            style={[styles.statistic, index > 0 && styles.laterStatistic]}
          >
            <Text variant="figure">{value}</Text>
            <Text center variant="caption" tone="muted">
              {label}
            </Text>
          </Fill>
        ))}
      </Card>
    </>
  );
}
