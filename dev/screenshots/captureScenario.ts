import path from 'node:path'
import type { Browser } from 'playwright-core'
import type { Scenario } from './scenario'

const PHONE_HEIGHT = 844
const SAFE_AREA_INSETS = { top: 47, bottom: 34 }
const LOAD_TIMEOUT_MS = 180_000
const STEP_TIMEOUT_MS = 20_000
const ANIMATION_DELAY_MS = 500

interface CaptureOptions {
  url: string
  width: number
  outputDirectory: string
}

/** Saves a light and a dark screenshot. Returns the page's console warnings and errors. */
export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  { url, width, outputDirectory }: CaptureOptions,
): Promise<string[]> {
  const { name, steps = [], height = PHONE_HEIGHT, isErrorExpected, ...previewOptions } = scenario
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: 2 })
  const warnings: string[] = []
  try {
    page.setDefaultTimeout(STEP_TIMEOUT_MS)
    page.on('pageerror', (error) => warnings.push(error.message))
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) warnings.push(message.text())
    })
    const session = await page.context().newCDPSession(page)
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS })
    await page.addInitScript(`globalThis.previewOptions = ${JSON.stringify(previewOptions)}`)
    await page.goto(url, { timeout: LOAD_TIMEOUT_MS })
    await page.addStyleTag({ content: '.__expo_fast_refresh { display: none !important }' })
    await page.getByRole('button').first().waitFor({ timeout: LOAD_TIMEOUT_MS })

    for (const step of steps) {
      await step(page)
      await page.waitForTimeout(ANIMATION_DELAY_MS)
    }
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(ANIMATION_DELAY_MS)
      await page.screenshot({ path: path.join(outputDirectory, `${name}.${colorScheme}.png`) })
    }
    return isErrorExpected ? [] : warnings
  } finally {
    await page.close()
  }
}
