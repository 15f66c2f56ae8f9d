import { chromium } from '@playwright/test';

import { launchOptions } from '../../e2e/support/chromium';

const TEAL = '#0B6668';
const AMBER = '#F2BD5B';

// The mark is a house with three stored boxes and a plus sign.
function buildMark(color: string, accentColor: string, scale: number): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -49)">
      <path d="M50 17 20 41v35a5 5 0 0 0 5 5h50a5 5 0 0 0 5-5V41z"
        fill="none" stroke="${color}" stroke-width="5.5" stroke-linejoin="round" />
      <g fill="${color}">
        <rect x="33" y="57.5" width="15" height="14" rx="3.5" />
        <rect x="52" y="57.5" width="15" height="14" rx="3.5" />
        <rect x="33" y="40" width="15" height="14" rx="3.5" />
      </g>
      <path d="M59.5 41.5v11M54 47h11" stroke="${accentColor}" stroke-width="4" stroke-linecap="round" />
    </g>`;
}

function buildBackground(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${TEAL}" />`;
}

// Android masks adaptive icons to the central 61% of the image, hence their smaller scale.
const ICONS = [
  { name: 'app', size: 1024, markup: buildBackground(0) + buildMark('#FFF', AMBER, 0.92) },
  { name: 'android-foreground', size: 1024, markup: buildMark('#FFF', AMBER, 0.6) },
  { name: 'android-monochrome', size: 1024, markup: buildMark('#FFF', '#FFF', 0.6) },
  { name: 'splash-light', size: 1024, markup: buildMark(TEAL, '#B97A0A', 1) },
  { name: 'splash-dark', size: 1024, markup: buildMark('#5FD0CB', AMBER, 1) },
  { name: 'favicon', size: 96, markup: buildBackground(22) + buildMark('#FFF', AMBER, 1.1) },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, markup } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 100 100" display="block">${markup}</svg></body>`,
    );
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
