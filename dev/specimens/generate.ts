import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromium } from '../chromium';
import { drawCardBack, drawCardFront } from './id-card';
import { drawPassportPage } from './passport';
import { getCaptureTargets, getPhotoFileName, SPECIMEN_IDS, SPECIMENS } from './specimens';

const OUTPUT_DIRECTORY = 'dev/specimens/photos';

const DRAW_FUNCTIONS = {
  card_front: drawCardFront,
  card_back: drawCardBack,
  passport_page: drawPassportPage,
};

function readFontSource(family: string): string {
  return `url(data:font/ttf;base64,${readFileSync(`assets/fonts/${family}.ttf`, 'base64')})`;
}

/** Runs in the browser. */
async function loadFonts(sourcesByFamily: Record<string, string>): Promise<void> {
  for (const [family, source] of Object.entries(sourcesByFamily)) {
    try {
      document.fonts.add(await new FontFace(family, source).load());
    } catch {
      throw new Error(`The font "${family}" is not installed.`);
    }
  }
}

async function generatePhotos(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await page.evaluate(loadFonts, {
      'NotoSans-Medium': readFontSource('NotoSans-Medium'),
      'NotoSans-Bold': readFontSource('NotoSans-Bold'),
      // Debian's package is fonts-ocr-b.
      'OCR B': 'local("OCRB-Regular")',
    });
    for (const specimenId of SPECIMEN_IDS) {
      for (const target of getCaptureTargets(specimenId)) {
        const path = `${OUTPUT_DIRECTORY}/${getPhotoFileName(specimenId, target)}`;
        await page.setContent(DRAW_FUNCTIONS[target](SPECIMENS[specimenId].fields));
        await page.locator('svg').screenshot({ path, quality: 60, omitBackground: true });
        console.log(path);
      }
    }
  } finally {
    await browser.close();
  }
}

generatePhotos();
