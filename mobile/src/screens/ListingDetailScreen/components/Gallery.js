import { isPhotoUrl } from '@storage/rules';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { MediaViewer, Photo } from '../../../components/media';
import { Chip, Row, Text, Touchable } from '../../../components/ui';
import { useStyles } from '../ListingDetailScreen.styles';

export function Gallery({ listing: { mediaUrls, title } }) {
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const [page, setPage] = useState(0);
  const [openIndex, setOpenIndex] = useState(null);

  const photos = mediaUrls.filter(isPhotoUrl);
  const videos = mediaUrls.filter((url) => !isPhotoUrl(url));

  const renderPhoto = ({ item, index }) => (
    <Touchable
      aria-label={`Photo ${index + 1} of ${photos.length}`}
      onPress={() => setOpenIndex(index)}
    >
      <Photo isPublic source={item} style={size} />
    </Touchable>
  );

  function measure({ nativeEvent: { layout } }) {
    // A browser reports no size while another screen covers this one.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.hero} onLayout={measure}>
      {size && (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          initialNumToRender={1}
          windowSize={3}
          data={photos}
          keyExtractor={(url) => url}
          getItemLayout={(_, index) => ({ index, length: size.width, offset: size.width * index })}
          renderItem={renderPhoto}
          onScroll={({ nativeEvent }) =>
            setPage(Math.round(nativeEvent.contentOffset.x / size.width))
          }
        />
      )}
      <Row align="flex-end" style={styles.heroBar}>
        {videos.length > 0 && (
          <Chip
            icon="play"
            label={videos.length > 1 ? `Watch ${videos.length} videos` : 'Watch video'}
            onPress={() => setOpenIndex(photos.length)}
          />
        )}
        {photos.length > 1 && (
          <View aria-hidden style={styles.counter}>
            <Text variant="label" tone="onFill">{`${page + 1} / ${photos.length}`}</Text>
          </View>
        )}
      </Row>
      <MediaViewer
        isPublic
        sources={[...photos, ...videos]}
        index={openIndex}
        label={title}
        onClose={() => setOpenIndex(null)}
      />
    </View>
  );
}
