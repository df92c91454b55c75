import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

/** The picker gives milliseconds on a phone, and seconds in a browser. */
export const PICKER_TICKS_PER_SECOND = 1000;

/** The address of a JPEG of the frame at that time. */
export async function grabFrame(uri: string, seconds: number): Promise<string> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    const [frame] = await player.generateThumbnailsAsync([seconds], {
      maxWidth: 1280,
      maxHeight: 1280,
    });
    if (!frame) throw new Error('The video has no frame there');
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
  } finally {
    player.release();
  }
}
