import type { Page } from 'playwright-core'
import type { PreviewOptions } from '../browser/previewOptions'

const SAFE_AREA_INSETS = { top: 47, bottom: 34 }
const LOAD_TIMEOUT_MS = 180_000
const STEP_TIMEOUT_MS = 20_000

/** Loads the app with a phone's safe-area insets, and waits for its first screen. */
export async function openPreviewPage(
  page: Page,
  url: string,
  previewOptions: PreviewOptions,
): Promise<void> {
  page.setDefaultTimeout(STEP_TIMEOUT_MS)
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS })
  await page.addInitScript(`globalThis.previewOptions = ${JSON.stringify(previewOptions)}`)
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS })
  await page.addStyleTag({ content: '.__expo_fast_refresh { display: none !important }' })
  await page.getByRole('button').first().waitFor({ timeout: LOAD_TIMEOUT_MS })
}
