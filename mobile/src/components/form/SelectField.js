import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme';
import { foldForSearch } from '../../utils/search';
import { Fill, Icon, Sheet, Text, Touchable } from '../ui';
import { Field } from './Field';
import { PickerBox } from './PickerBox';
import { TextField } from './TextField';

const SEARCH_ABOVE = 10;

function Option({ option: { label, hint }, isChosen, onPress }) {
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onPress} style={styles.option}>
      <Fill>
        <Text tone={isChosen ? 'accent' : 'text'}>{label}</Text>
        {Boolean(hint) && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </Fill>
      {isChosen && <Icon name="checkmark" tone="accent" />}
    </Touchable>
  );
}

function OptionList({ label, options, value, onChoose }) {
  const [search, setSearch] = useState('');
  const matches = options.filter((option) =>
    foldForSearch(`${option.label} ${option.hint ?? ''}`).includes(foldForSearch(search)),
  );
  return (
    <>
      {options.length > SEARCH_ABOVE && (
        <View style={styles.padded}>
          <TextField
            hideLabel
            label="Search"
            placeholder="Search"
            icon="search"
            value={search}
            onChangeText={setSearch}
          />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={matches}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <Option
            option={item}
            isChosen={item.value === value}
            onPress={() => onChoose(item.value)}
          />
        )}
        ListEmptyComponent={
          <Text tone="muted" style={styles.padded}>
            Nothing matches that search.
          </Text>
        }
      />
    </>
  );
}

export function SelectField({ options, value, onChange, ...field }) {
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen) {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder="Choose"
        icon="chevron-down"
        isInvalid={Boolean(field.error)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={field.label} scroll={false} onClose={() => setIsOpen(false)}>
        <OptionList label={field.label} options={options} value={value} onChoose={choose} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});
