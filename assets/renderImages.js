// Renders the icon and splash PNGs from mark.svg. Usage: node assets/renderImages.js <chromium path>
const fs = require('node:fs');
const { chromium } = require('@playwright/test');

const { colors } = require('../src/styles/colors');

const IMAGE_SIZE = 1024;
// Android crops the adaptive icon and the splash image to a circle, so their marks are smaller.
const IMAGES = [
  { fileName: 'icon.png', markWidth: 736, background: colors.brand },
  { fileName: 'adaptive-icon.png', markWidth: 500, background: 'transparent' },
  { fileName: 'splash.png', markWidth: 780, background: 'transparent' },
];

async function renderImages(executablePath) {
  const markSvg = fs.readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, markWidth, background } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="width: ${markWidth}px">${markSvg}</div>
      </body>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

renderImages(process.argv[2]);
