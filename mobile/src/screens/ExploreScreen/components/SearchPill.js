import { useState } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { FieldError } from '../../../components/form';
import { Icon, IconButton, Row } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { useStyles } from '../ExploreScreen.styles';

const LABEL = 'Address or town';

export function SearchPill({ place, finder }) {
  const styles = useStyles();
  const { colors, name: themeName } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isEdited = Boolean(finder.typed?.trim());
  const submit = () => isEdited && finder.goToTyped();

  function renderAction() {
    if (finder.isBusy) {
      return (
        <ActivityIndicator
          accessibilityLabel="Searching"
          color={colors.accent}
          style={styles.spinner}
        />
      );
    }
    return isEdited ? (
      <IconButton icon="arrow-forward" label="Search" variant="primary" onPress={submit} />
    ) : (
      <IconButton
        icon={place?.source === 'device' ? 'navigate' : 'navigate-outline'}
        label="Use my location"
        tone="accent"
        onPress={finder.goToDevice}
      />
    );
  }

  return (
    <View style={styles.search}>
      <Row gap={10} style={[styles.pill, isFocused && styles.pillFocused]}>
        <Icon name="search" tone="muted" />
        <TextInput
          aria-label={LABEL}
          aria-invalid={Boolean(finder.error)}
          placeholder={LABEL}
          placeholderTextColor={colors.muted}
          keyboardAppearance={themeName}
          enterKeyHint="search"
          autoCorrect={false}
          selectTextOnFocus
          value={finder.typed ?? place?.address ?? ''}
          onChangeText={finder.type}
          onSubmitEditing={submit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {renderAction()}
      </Row>
      <FieldError error={finder.error} />
    </View>
  );
}
