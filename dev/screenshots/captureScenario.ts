import path from 'node:path'
import type { Browser } from 'playwright-core'
import { openPreviewPage } from './previewPage'
import type { Scenario } from './scenario'

const PHONE_HEIGHT = 844
const ANIMATION_DELAY_MS = 500
// The web build of @gorhom/bottom-sheet logs this for every text input in a sheet.
const LIBRARY_WARNING = 'could not find scrollable ref!'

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
  await using page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: 2 })
  const warnings: string[] = []
  page.on('pageerror', (error) => warnings.push(error.message))
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) warnings.push(message.text())
  })

  await openPreviewPage(page, url, previewOptions)
  for (const step of steps) {
    await step(page)
    await page.waitForTimeout(ANIMATION_DELAY_MS)
  }
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(ANIMATION_DELAY_MS)
    await page.screenshot({ path: path.join(outputDirectory, `${name}.${colorScheme}.png`) })
  }
  return isErrorExpected ? [] : warnings.filter((warning) => warning !== LIBRARY_WARNING)
}
