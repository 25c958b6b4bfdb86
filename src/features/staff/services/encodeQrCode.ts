import createQrCode from 'qrcode-generator';

/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;
const AUTOMATIC_VERSION = 0;

/** Returns an SVG path of the dark modules on a square of `size` units. `text` must be ASCII. */
export function encodeQrCode(text: string): { path: string; size: number } {
  const qrCode = createQrCode(AUTOMATIC_VERSION, 'M');
  qrCode.addData(text);
  qrCode.make();
  const moduleCount = qrCode.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (qrCode.isDark(row, column)) {
        path += `M${column + QUIET_ZONE_SIZE} ${row + QUIET_ZONE_SIZE}h1v1h-1z`;
      }
    }
  }
  return { path, size: moduleCount + 2 * QUIET_ZONE_SIZE };
}
