import decodeQrCode from 'jsqr';
import { encodeQrCode } from './encodeQrCode';

const PIXELS_PER_MODULE = 4;

function rasterizePath({ path, size }) {
  const width = size * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(width * width * 4).fill(255);
  for (const [, column, row] of path.matchAll(/M(\d+) (\d+)h1v1h-1z/g)) {
    for (let line = 0; line < PIXELS_PER_MODULE; line += 1) {
      const y = row * PIXELS_PER_MODULE + line;
      const offset = (y * width + column * PIXELS_PER_MODULE) * 4;
      pixels.fill(0, offset, offset + PIXELS_PER_MODULE * 4);
    }
  }
  return { pixels, width };
}

test.each(['W0PH-Z1Q1-YKTD', '0000-0000-0000', '1234-5678-9ABC'])(
  'an independent decoder reads the pairing code %s back',
  code => {
    const { pixels, width } = rasterizePath(encodeQrCode(code));

    expect(decodeQrCode(pixels, width, width)?.data).toBe(code);
  },
);
