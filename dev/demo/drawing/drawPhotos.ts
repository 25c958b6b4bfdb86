// Renders dev/demo/photos. Run with `npx tsx dev/demo/drawing/drawPhotos.ts`.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../../stack/chromium';
import { GARMENTS } from './garments';
import { PHOTO_SIZE, SCENES } from './scenes';

async function drawPhotos(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: PHOTO_SIZE });
  for (const [garmentName, garment] of Object.entries(GARMENTS)) {
    for (const [sceneName, drawScene] of Object.entries(SCENES)) {
      await page.setContent(`<body style="margin:0">${drawScene(garment)}`);
      await page.screenshot({
        path: path.join(__dirname, `../photos/${garmentName}-${sceneName}.jpg`),
        quality: 65,
      });
    }
  }
  await browser.close();
}

void drawPhotos();
