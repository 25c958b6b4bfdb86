/** Renders the PNG icons of both platforms from the Android adaptive icon's two layers. */
import { readFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import { DOMParser } from '@xmldom/xmldom';
import { findChromium } from '../dev/stack/chromium';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Seamline/Images.xcassets';

// Android 7 has no adaptive icons.
const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

function readDrawableAttribute(
  drawableName: string,
  tagName: string,
  attributeName: string,
): string {
  const path = `${ANDROID_RESOURCES}/drawable/${drawableName}.xml`;
  const value = new DOMParser()
    .parseFromString(readFileSync(path, 'utf8'), 'text/xml')
    .getElementsByTagName(tagName)[0]
    ?.getAttribute(`android:${attributeName}`);
  if (!value) {
    throw new Error(`${path} has no <${tagName} android:${attributeName}>`);
  }
  return value;
}

function buildMark(): string {
  const readAttribute = (name: string) =>
    readDrawableAttribute('ic_launcher_foreground', 'path', name);
  return `<path d="${readAttribute('pathData')}" fill="none"
    stroke="${readAttribute('strokeColor')}" stroke-width="${readAttribute('strokeWidth')}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

function buildIcon(cornerRadius: number): string {
  const readAttribute = (name: string) =>
    readDrawableAttribute('ic_launcher_background', 'gradient', name);
  return `<linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${readAttribute('startColor')}"/>
      <stop offset="1" stop-color="${readAttribute('endColor')}"/>
    </linearGradient>
    <rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="url(#background)"/>
    ${buildMark()}`;
}

/** Launchers show the central 72 units of an adaptive icon's 108, so the PNGs do too. */
async function renderPng(
  page: Page,
  content: string,
  path: string,
  sizeInPixels: number,
  isTransparent: boolean,
): Promise<void> {
  await page.setViewportSize({ width: sizeInPixels, height: sizeInPixels });
  await page.setContent(
    `<svg viewBox="18 18 72 72" style="position: fixed; inset: 0">${content}</svg>`,
  );
  await page.screenshot({ path, omitBackground: isTransparent });
}

/** The file names in an image set end with their size in pixels. */
function listImageSet(name: string): [path: string, sizeInPixels: number][] {
  const directory = `${IOS_ASSETS}/${name}`;
  const contents: { images: { filename: string }[] } = JSON.parse(
    readFileSync(`${directory}/Contents.json`, 'utf8'),
  );
  return contents.images.map(({ filename }) => [
    `${directory}/${filename}`,
    Number(filename.replace(/\D/g, '')),
  ]);
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
    const path = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`;
    await renderPng(page, buildIcon(16), path, size, true);
  }
  // The App Store rejects an icon that has an alpha channel.
  for (const [path, size] of listImageSet('AppIcon.appiconset')) {
    await renderPng(page, buildIcon(0), path, size, false);
  }
  for (const [path, size] of listImageSet('LaunchMark.imageset')) {
    await renderPng(page, buildMark(), path, size, true);
  }
  await browser.close();
}

void generateIcons();
