/** Renders assets/logo.svg to the PNG files in assets/images/. */
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { lightTheme } from "../constants/theme";

const IMAGE_SIZE = 1024;
const { brand, brandEnd } = lightTheme.colors;
const GRADIENT = `background: linear-gradient(135deg, ${brand}, ${brandEnd})`;

// Android masks an adaptive icon to its middle 61%, and the splash image to its middle 67%.
const IMAGES = [
  { name: "icon", tileSize: 1024, logoSize: 600, tileStyle: GRADIENT },
  { name: "adaptive-icon", tileSize: 1024, logoSize: 420, tileStyle: GRADIENT },
  { name: "monochrome-icon", tileSize: 1024, logoSize: 440, tileStyle: "" },
  { name: "notification-icon", tileSize: 1024, logoSize: 900, tileStyle: "" },
  {
    name: "splash-icon",
    tileSize: 640,
    logoSize: 380,
    tileStyle: `${GRADIENT}; border-radius: 28%`,
  },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync("assets/logo.svg", "utf8");
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, tileSize, logoSize, tileStyle } of IMAGES) {
    await page.setContent(`
      <style>
        body, div { display: grid; place-items: center }
        body { margin: 0; height: ${IMAGE_SIZE}px }
        div { width: ${tileSize}px; height: ${tileSize}px; ${tileStyle} }
        svg { width: ${logoSize}px }
      </style>
      <div>${logo}</div>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
