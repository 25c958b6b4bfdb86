import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const RGBA_COLOR_TYPE = 6;

function encodeIntegers(...values: number[]): Buffer {
  const buffer = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => buffer.writeUInt32BE(value, index * 4));
  return buffer;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeIntegers(data.length),
    content,
    encodeIntegers(crc32(content)),
  ]);
}

/** Creates a valid, transparent RGBA PNG. It is small as a file and takes 4 bytes a pixel decoded. */
export function createPng(width: number, height: number): File {
  const header = Buffer.concat([
    encodeIntegers(width, height),
    Buffer.from([BIT_DEPTH, RGBA_COLOR_TYPE, 0, 0, 0]),
  ]);
  // Each row starts with its filter type.
  const pixels = Buffer.alloc((1 + width * 4) * height);
  const content = Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(pixels, { level: 1 })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
  return new File([content], 'photo.png', { type: 'image/png' });
}
