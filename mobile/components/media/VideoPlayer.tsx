import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { mediaUrl } from '@/lib/api/address';

interface VideoPlayerProps {
  url: string;
  label: string;
  autoPlay?: boolean;
}

const fill = { width: '100%', height: '100%', backgroundColor: 'black' } as const;

/** Fills its parent, with the platform's own controls. */
export function VideoPlayer({ url, label, autoPlay = false }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(mediaUrl(url));
  useEffect(() => {
    if (autoPlay) player.play();
  }, [player, autoPlay]);
  return (
    <VideoView player={player} aria-label={label} contentFit="contain" playsInline style={fill} />
  );
}
