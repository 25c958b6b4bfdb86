import type { GarmentDrawing } from './garments';

export const PHOTO_SIZE = { width: 1200, height: 900 };

function repeatMarkup(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function drawStitches(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-dasharray="${width * 4} ${width * 2.2}" filter="url(#relief)"/>`;
}

function drawButton(
  x: number,
  y: number,
  radius: number,
  color: string,
): string {
  return `<g transform="translate(${x} ${y}) scale(${radius / 50})">
    <circle r="50" fill="${color}" filter="url(#shadow)"/><circle r="50" fill="url(#gloss)"/>
    <circle r="37" fill="none" stroke="#000" stroke-opacity=".2" stroke-width="3"/>
    <path d="M-11-11h0M11-11h0M-11 11h0M11 11h0" stroke="#000" stroke-opacity=".6" stroke-width="11" stroke-linecap="round"/>
    <path d="M-11-11L11 11M11-11L-11 11" stroke="#e8e2d4" stroke-width="4" stroke-linecap="round"/></g>`;
}

function drawTapeMeasure(transform: string, firstNumber: number): string {
  const ticks = repeatMarkup(
    170,
    index => `M${index * 10} 0v${index % 5 ? 14 : 26}`,
  );
  const numbers = repeatMarkup(
    17,
    index => `<text x="${index * 100}" y="70">${firstNumber + index}</text>`,
  );
  return `<g transform="${transform}"><rect width="1700" height="92" fill="#f4cf4a" filter="url(#shadow)"/>
    <path d="${ticks}" stroke="#27231a" stroke-width="2"/>
    <g font-family="sans-serif" font-size="36" font-weight="600" text-anchor="middle" fill="#27231a">${numbers}</g></g>`;
}

function drawPin(transform: string, color: string): string {
  return `<g transform="${transform}" filter="url(#relief)">
    <path d="M0 0H70M115 0H190" stroke="#dfe3e8" stroke-width="4" stroke-linecap="round"/>
    <circle r="15" fill="${color}"/><circle r="15" fill="url(#gloss)"/></g>`;
}

function drawCloth(pathData: string): string {
  return `<g filter="url(#shadow)"><path d="${pathData}" fill="url(#cloth)" filter="url(#drape)"/></g>`;
}

/** Wraps `content` with the cloth pattern, the lighting filters and a vignette. */
function composeScene(
  { cloth }: GarmentDrawing,
  zoom: number,
  content: string,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 900"><defs>
    <pattern id="cloth" width="48" height="48" patternUnits="userSpaceOnUse" patternTransform="scale(${zoom})">
      <rect width="48" height="48" fill="${cloth.color}"/>${cloth.pattern}
      <path d="${repeatMarkup(24, index => `M${index * 2} 0v48M0 ${index * 2}h48`)}" stroke="#000" stroke-opacity=".12" stroke-width=".6"/>
    </pattern>
    <filter id="drape" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency=".007 .002" numOctaves="2" seed="7"/>
      <feDiffuseLighting surfaceScale="26" diffuseConstant="1.15"><feDistantLight azimuth="215" elevation="55"/></feDiffuseLighting>
      <feGaussianBlur stdDeviation="5"/><feComposite in2="SourceGraphic" operator="arithmetic" k1="1"/>
    </filter>
    <filter id="shadow" x="-40%" y="-40%" width="180%" height="180%"><feDropShadow dx="2" dy="6" stdDeviation="7" flood-opacity=".45"/></filter>
    <filter id="relief" filterUnits="userSpaceOnUse" x="-300" y="-300" width="1800" height="1500"><feDropShadow dx="0" dy="1.5" stdDeviation="1.5" flood-opacity=".55"/></filter>
    <filter id="blur" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="7"/></filter>
    <radialGradient id="gloss" cx=".3" cy=".25"><stop stop-color="#fff" stop-opacity=".55"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <radialGradient id="vignette" r=".8"><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/></radialGradient>
    </defs>${content}<rect width="1200" height="900" fill="url(#vignette)"/></svg>`;
}

function mirrorMarkup(markup: string): string {
  return `${markup}<g transform="matrix(-1 0 0 1 1200 0)">${markup}</g>`;
}

/** The whole garment on a cutting mat. */
function drawFront(garment: GarmentDrawing): string {
  const { cloth } = garment;
  const grid = repeatMarkup(
    25,
    index => `M${index * 50} 0v900M0 ${index * 50}h1200`,
  );
  const panels = garment.panels.map(
    panel =>
      `<path d="${panel}" fill="url(#cloth)" stroke="#000" stroke-opacity=".25" filter="url(#relief)"/>`,
  );
  return composeScene(
    garment,
    0.7,
    `<rect width="1200" height="900" fill="#e7e2d6"/>
    <path d="${grid}" stroke="#8f8873" stroke-opacity=".35"/>
    ${drawTapeMeasure('translate(150 -40) rotate(94) scale(.6)', 20)}
    <g filter="url(#shadow)"><g filter="url(#drape)">${mirrorMarkup(`<path d="${garment.outline}" fill="url(#cloth)"/>`)}</g></g>
    ${mirrorMarkup(`<path d="${garment.opening}" fill="#141821" fill-opacity=".6"/>
      <path d="${garment.folds}" fill="none" stroke="#000" stroke-opacity=".28" stroke-width="7" filter="url(#blur)"/>
      ${panels.join('')}<g opacity=".7">${drawStitches(garment.stitches, cloth.thread, 1.5)}</g>`)}
    ${garment.buttonPositions.map(y => drawButton(600, y, 10, cloth.button)).join('')}
    ${drawPin('translate(1050 740) rotate(-70) scale(.6)', '#d9413b')}${drawPin('translate(1090 780) rotate(-55) scale(.6)', '#2b6cd4')}`,
  );
}

/** A close-up of a felled seam beside a tape measure. */
function drawSeam(garment: GarmentDrawing): string {
  const { thread } = garment.cloth;
  return composeScene(
    garment,
    3,
    `${drawCloth('M-50-50H1250V950H-50Z')}
    ${drawCloth('M-50-50H1250V250Q600 330-50 520Z')}
    ${drawStitches('M1250 226Q600 306-50 496M1250 170Q600 250-50 440', thread, 6)}
    ${drawTapeMeasure('translate(-60 760) rotate(-13)', 36)}
    ${drawPin('translate(330 190) rotate(68)', '#d9413b')}${drawPin('translate(820 90) rotate(78)', '#f2f2ee')}`,
  );
}

/** A close-up of a placket with its buttons. */
function drawButtons(garment: GarmentDrawing): string {
  const { thread, button } = garment.cloth;
  const drawFastening = (index: number) =>
    `<path d="M600 ${60 + index * 300}v190" stroke="${thread}" stroke-width="22" stroke-dasharray="3 1.5"/>
    <path d="M600 ${72 + index * 300}v166" stroke="#000" stroke-opacity=".7" stroke-width="4"/>
    ${drawButton(600, 140 + index * 300, 68, button)}`;
  return composeScene(
    garment,
    3,
    `<g transform="rotate(12 600 450)">${drawCloth('M-200-200H1400V1100H-200Z')}
    ${drawCloth('M470-200H730V1100H470Z')}${drawStitches('M492-200V1100M708-200V1100', thread, 5)}
    ${repeatMarkup(3, drawFastening)}</g>`,
  );
}

export const SCENES = {
  front: drawFront,
  seam: drawSeam,
  buttons: drawButtons,
};
