import { useVideoPlayer, VideoView } from 'expo-video';
import { useMediaSource } from '../../hooks/useMedia';

export function VideoPlayer({ source, style }) {
  const { uri } = useMediaSource(source);
  const player = useVideoPlayer(uri ?? null);
  return (
    <VideoView nativeControls playsInline player={player} contentFit="contain" style={style} />
  );
}
