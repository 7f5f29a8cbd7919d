import { useState } from 'react';
import { radii } from '../../theme';
import { Row, Touchable } from '../ui';
import { MediaViewer } from './MediaViewer';
import { Photo } from './Photo';

export function PhotoStrip({ sources, label = 'Photos', size = 72 }) {
  const [openIndex, setOpenIndex] = useState(null);
  if (sources.length === 0) return null;

  const tile = { width: size, height: size, borderRadius: radii.control };
  return (
    <Row wrap>
      {sources.map((source, index) => (
        <Touchable
          key={`${index} ${source}`}
          aria-label={`${label}, ${index + 1} of ${sources.length}`}
          onPress={() => setOpenIndex(index)}
        >
          <Photo thumbnail source={source} style={tile} />
        </Touchable>
      ))}
      <MediaViewer
        sources={sources}
        index={openIndex}
        label={label}
        onClose={() => setOpenIndex(null)}
      />
    </Row>
  );
}
