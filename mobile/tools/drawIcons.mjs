// Redraws the PNG files in assets/ from mark.svg. Run it in mobile/ after changing the mark.
import { Buffer } from 'node:buffer';
import sharp from 'sharp';

const BLUE = '#2563EB';
const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

const mark = (size) => sharp('assets/mark.svg', { density: 800 }).resize(size);
const tile = async (size) =>
  sharp(
    Buffer.from(
      `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="24%" fill="${BLUE}"/></svg>`,
    ),
  ).composite([{ input: await mark(size).toBuffer() }]);

await mark(1024).flatten({ background: BLUE }).toFile('assets/icon.png');
// Android's launcher shows only the middle two thirds.
await mark(704)
  .extend({ top: 160, bottom: 160, left: 160, right: 160, background: CLEAR })
  .toFile('assets/adaptive-icon.png');
await (await tile(384)).toFile('assets/logo.png');
await (await tile(48)).toFile('assets/favicon.png');
