import { StatusBar } from 'expo-status-bar';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMediaKind, useMediaSource } from '../../hooks/useMedia';
import { themedStyles, useTheme } from '../../theme';
import { Fill, IconButton, Overlay, Row, Text } from '../ui';
import { Picture } from './Photo';
import { useZoom } from './useZoom';

function Unloaded({ error }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.media, styles.unloaded]}>
      {error ? (
        <Text center role="alert" tone="onFill">
          {error.message}
        </Text>
      ) : (
        <ActivityIndicator size="large" aria-label="Loading" color={colors.onFill} />
      )}
    </View>
  );
}

function Video({ source, isPublic }) {
  const styles = useStyles();
  const { uri, error } = useMediaSource(source, { isPublic });
  const player = useVideoPlayer(uri ?? null);
  if (!uri) return <Unloaded error={error} />;
  return (
    <VideoView
      nativeControls
      playsInline
      player={player}
      contentFit="contain"
      style={styles.media}
    />
  );
}

function ZoomedPhoto({ source, isPublic, label, zoom }) {
  const styles = useStyles();
  const full = useMediaSource(source, { isPublic });
  // Shown while the photo loads, and offline if only its thumbnail was ever seen.
  const thumbnail = useMediaSource(source, { isPublic, thumbnail: true });
  const uri = full.uri ?? thumbnail.uri;
  if (!uri) return <Unloaded error={full.error} />;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.media, styles.frame]}
      {...zoom.frameProps}
    >
      <View style={[styles.zoomed, { transform: zoom.transform }]}>
        <Picture uri={uri} contentFit="contain" allowDownscaling={false} />
      </View>
    </View>
  );
}

function OpenViewer({ sources, firstIndex, label = 'Photos', isPublic, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const zoom = useZoom();
  const [wantedIndex, setIndex] = useState(firstIndex);
  // A draft's photo that proves unreadable leaves the list while it is open.
  const index = Math.min(wantedIndex, sources.length - 1);
  const shown = { source: sources[index], isPublic };
  const isVideo = useMediaKind(shown.source) === 'video';
  const position = `${index + 1} of ${sources.length}`;

  function step(by) {
    zoom.reset();
    setIndex((index + by + sources.length) % sources.length);
  }

  const control = (icon, name, onPress, isEnabled = true) => (
    <IconButton
      icon={icon}
      label={name}
      variant="overlay"
      disabled={!isEnabled}
      onPress={onPress}
    />
  );

  return (
    <Overlay label={label} onClose={onClose}>
      <StatusBar style="light" />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.bar}>
          {control('close', 'Close', onClose)}
          <Fill />
          {!isVideo && control('remove', 'Zoom out', () => zoom.zoomBy(1 / 2), zoom.canZoomOut)}
          {!isVideo && control('add', 'Zoom in', () => zoom.zoomBy(2), zoom.canZoomIn)}
        </Row>
        {isVideo ? (
          <Video key={shown.source} {...shown} />
        ) : (
          <ZoomedPhoto key={shown.source} {...shown} label={`${label}, ${position}`} zoom={zoom} />
        )}
        {sources.length > 1 && (
          <Row spread style={styles.bar}>
            {control('chevron-back', 'Previous', () => step(-1))}
            <Text variant="label" tone="onFill">
              {position}
            </Text>
            {control('chevron-forward', 'Next', () => step(1))}
          </Row>
        )}
      </View>
    </Overlay>
  );
}

/**
 * Full screen, starting at `index`. A null index keeps it closed. A private video plays once it
 * is on the device, and an `isPublic` one as it arrives.
 */
export function MediaViewer({ index, ...props }) {
  const isOpen = typeof index === 'number' && props.sources.length > 0;
  return isOpen ? <OpenViewer firstIndex={index} {...props} /> : null;
}

const useStyles = themedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  bar: { padding: 12 },
  media: { flex: 1, width: '100%', minHeight: 0 },
  unloaded: { justifyContent: 'center', padding: 32 },
  frame: { overflow: 'hidden', ...Platform.select({ web: { touchAction: 'none' } }) },
  zoomed: { flex: 1, pointerEvents: 'none', userSelect: 'none' },
}));
