import type { Refusals } from '../route';

export const mediaErrors = {
  image_unsupported: {
    status: 400,
    message: 'This is not a supported image. Use JPEG, PNG, HEIC, WebP, AVIF, GIF or TIFF',
  },
  video_unsupported: {
    status: 400,
    message: 'This is not a supported video. Use MP4, MOV or WebM',
  },
  file_broken: { status: 400, message: 'The file is damaged or incomplete and cannot be read' },
  video_too_long: { status: 400, message: 'The video is over the limit of {{limit}} s' },
  image_too_large: { status: 413, message: 'The image is over the limit of {{limit}} MB' },
  image_too_many_pixels: {
    status: 413,
    message: 'The image is over the limit of {{limit}} megapixels',
  },
  video_too_large: { status: 413, message: 'The video is over the limit of {{limit}} MB' },
  storage_full: {
    status: 413,
    message: 'Your files are at the limit of {{limit}} GB. Remove some first',
  },
  range_outside_file: { status: 416, message: 'The range is outside the file' },
} as const satisfies Refusals;
