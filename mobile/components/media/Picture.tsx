import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mediaUrl } from '@/lib/api/address';

interface PictureProps extends Pick<ImageProps, 'contentFit' | 'onError' | 'onLoad'> {
  /** A media URL as the server gave it, or a local address. */
  url: string;
  alt?: string;
}

/** Fills its parent. Never cached on disk, where it would outlive a block or a recall. */
export function Picture({ url, alt = '', ...props }: PictureProps): ReactElement {
  return (
    <Image
      source={mediaUrl(url)}
      recyclingKey={url}
      cachePolicy="memory"
      accessibilityLabel={alt}
      accessible={alt !== ''}
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
