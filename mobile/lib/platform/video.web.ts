export const PICKER_TICKS_PER_SECOND = 1;

/** Some phone browsers never load a video that nobody has tapped. */
const PATIENCE_MS = 5000;

export async function grabFrame(uri: string, seconds: number): Promise<string> {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true });
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = () => (video.currentTime = seconds);
    video.onseeked = resolve;
    video.onerror = reject;
    video.src = uri;
    setTimeout(reject, PATIENCE_MS);
  });
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', 0.8));
  if (!blob) throw new Error('The video has no frame there');
  return URL.createObjectURL(blob);
}
