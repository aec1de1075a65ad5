import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WIDGET_COLORS, WIDGET_FONTS } from '../src/widgets/constants';
import { getLogoSvg } from '../src/widgets/logo';
import { findChromium } from './findChromium';

interface Asset {
  fileName: string;
  width: number;
  height: number;
  scale: number;
  svgContent: string;
}

const { background, text, textMuted, freeTime, track } = WIDGET_COLORS;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const COLOR_LOGO = getLogoSvg(freeTime);
const MONOCHROME_LOGO = getLogoSvg(text);

/** `logoFraction` is the diameter of the logo relative to `size`. */
function buildIcon(
  fileName: string,
  size: number,
  logoSvg: string,
  logoFraction: number,
  fill = 'none',
): Asset {
  const diameter = size * logoFraction;
  const offset = (size - diameter) / 2;
  const svgContent = `<rect width="${size}" height="${size}" fill="${fill}"/>
    <svg x="${offset}" y="${offset}" width="${diameter}" height="${diameter}">${logoSvg}</svg>`;
  return { fileName, width: size, height: size, scale: 1, svgContent };
}

function buildWidgetPreview(fileName: string, width: number, textContent: string, barY: number) {
  const height = 158;
  const barWidth = width - 32;
  const svgContent = `<rect width="${width}" height="${height}" rx="24" fill="${background}"/>
    <rect x="16" y="${barY}" width="${barWidth}" height="8" rx="4" fill="${track}"/>
    <rect x="16" y="${barY}" width="${barWidth * 0.9}" height="8" rx="4" fill="${freeTime}"/>
    ${textContent}`;
  return { fileName, width, height, scale: 3, svgContent };
}

function getTextStyle(font: keyof typeof WIDGET_FONTS, size: number, color: string): string {
  return `font-family="${WIDGET_FONTS[font]}" font-size="${size}" fill="${color}"`;
}

function getFigureSvg(x: number, label: string, value: string, color: string): string {
  return `<text x="${x}" y="30" ${getTextStyle('medium', 13, textMuted)}>${label}</text>
    <text x="${x}" y="57" ${getTextStyle('extraBold', 22, color)}>${value}</text>`;
}

function getFontFaceCss(fontName: string): string {
  const weightName = fontName.split('_')[1];
  const fontPath = require.resolve(
    `@expo-google-fonts/plus-jakarta-sans/${weightName}/${fontName}.ttf`,
  );
  const dataUrl = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `@font-face { font-family: ${fontName}; src: url(${dataUrl}); }`;
}

const ASSETS: Asset[] = [
  buildIcon('icon.png', 1024, COLOR_LOGO, 0.64, background),
  // A launcher shows the central two thirds of an adaptive icon.
  buildIcon('adaptive-icon.png', 1024, COLOR_LOGO, 0.43),
  buildIcon('adaptive-icon-monochrome.png', 1024, MONOCHROME_LOGO, 0.43),
  buildIcon('notification-icon.png', 96, MONOCHROME_LOGO, 0.88),
  buildIcon('splash.png', 1024, COLOR_LOGO, 1),
  buildWidgetPreview(
    'widget-preview-small.png',
    158,
    `<text x="16" y="30" ${getTextStyle('bold', 13, textMuted)}>Free per week</text>
    <text x="16" y="101" ${getTextStyle('extraBold', 44, text)}>31.5<tspan
      ${getTextStyle('bold', 18, text)}> h</tspan></text>`,
    134,
  ),
  buildWidgetPreview(
    'widget-preview-medium.png',
    338,
    `${getFigureSvg(16, 'Weekday', '3 h 30 min', text)}
    ${getFigureSvg(149, 'Weekend day', '7 h', text)}
    ${getFigureSvg(259, 'Week', '31.5 h', freeTime)}
    <text x="16" y="139" ${getTextStyle('medium', 13, textMuted)}>Goal 35 h</text>
    <text x="322" y="139" text-anchor="end" ${getTextStyle('bold', 13, text)}>3.5 h to go</text>`,
    109,
  ),
];

async function drawAssets(): Promise<void> {
  const fontCss = Object.values(WIDGET_FONTS).map(getFontFaceCss).join('');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { fileName, width, height, scale, svgContent } of ASSETS) {
      const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: scale });
      await page.setContent(`<style>${fontCss} body { margin: 0; }</style>
        <svg width="${width}" height="${height}" display="block">${svgContent}</svg>`);
      // `screenshot` waits for the fonts.
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
      console.log(`assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void drawAssets();
