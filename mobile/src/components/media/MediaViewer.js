import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMediaSource } from '../../hooks/useMedia';
import { themedStyles } from '../../theme';
import { IconButton, Row, Text } from '../ui';
import { Photo } from './Photo';
import { VideoPlayer } from './VideoPlayer';

function OpenViewer({ sources, firstIndex, label = 'Photos', onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(firstIndex);
  const source = sources[index];
  const { isVideo } = useMediaSource(source);
  const position = `${index + 1} of ${sources.length}`;
  const step = (by) => setIndex((index + by + sources.length) % sources.length);

  return (
    <Modal statusBarTranslucent animationType="fade" aria-label={label} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.bar}>
          <IconButton icon="close" label="Close" variant="overlay" onPress={onClose} />
        </Row>
        {isVideo ? (
          <VideoPlayer key={source} source={source} style={styles.media} />
        ) : (
          <Photo
            source={source}
            label={`${label}, ${position}`}
            fit="contain"
            style={styles.media}
          />
        )}
        {sources.length > 1 && (
          <Row spread style={styles.bar}>
            <IconButton
              icon="chevron-back"
              label="Previous"
              variant="overlay"
              onPress={() => step(-1)}
            />
            <Text variant="label" tone="onFill">
              {position}
            </Text>
            <IconButton
              icon="chevron-forward"
              label="Next"
              variant="overlay"
              onPress={() => step(1)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

/** Full screen, starting at `index`. A null index keeps it closed. */
export function MediaViewer({ index, ...props }) {
  return typeof index === 'number' ? <OpenViewer firstIndex={index} {...props} /> : null;
}

const useStyles = themedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  bar: { padding: 12 },
  media: { flex: 1, width: '100%', minHeight: 0, backgroundColor: colors.viewer },
}));
