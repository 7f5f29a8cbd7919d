import { FlatList } from 'react-native';
import { styles } from '../CheckScreen.styles';

const idOf = ({ id }) => id;

/** A booking can hold thousands of items, so only those in view are drawn. */
export function ItemList({ rows, renderRow, header, footer, columns = 1 }) {
  return (
    <FlatList
      tabIndex={0}
      data={rows}
      numColumns={columns}
      columnWrapperStyle={columns > 1 ? styles.gridRow : undefined}
      keyExtractor={idOf}
      renderItem={({ item }) => renderRow(item)}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.list}
    />
  );
}
