// Renders the app icons and the splash image in assets/ from assets/logo.svg.
import { readFileSync } from 'node:fs'
import { lightColors } from '../src/theme/colors'
import { launchChromium } from './screenshots/chromium'

const ICON_SIZE = 1024
const GRADIENT = `linear-gradient(150deg, ${lightColors.gradientStart}, ${lightColors.gradientEnd})`

// Android masks an adaptive icon and the splash image to a circle of about 61% of the width.
const ICONS = [
  { name: 'icon', background: GRADIENT, logoStyle: 'width: 66%' },
  { name: 'adaptive-icon', background: 'none', logoStyle: 'width: 46%' },
  { name: 'adaptive-icon-background', background: GRADIENT, logoStyle: 'display: none' },
  {
    name: 'adaptive-icon-monochrome',
    background: 'none',
    logoStyle: 'width: 46%; filter: brightness(0) invert(1)',
  },
  { name: 'splash-icon', background: 'none', logoStyle: 'width: 60%' },
]

async function generateIcons() {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8')
  await using browser = await launchChromium()
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } })
  for (const { name, background, logoStyle } of ICONS) {
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { ${logoStyle} }
      </style>
      ${logoSvg}`)
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' })
  }
}

void generateIcons()
