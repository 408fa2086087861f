import type { Page } from 'playwright-core'
import type { PreviewOptions } from '../browser/previewOptions'

export type Step = (page: Page) => Promise<unknown>

/** One state of one screen. */
export interface Scenario extends PreviewOptions {
  name: string
  steps?: Step[]
  /** A taller viewport, to show a scrolling screen at full length. */
  height?: number
  /** The scenario causes a render error on purpose, which React logs. */
  isErrorExpected?: boolean
}

type Role = Parameters<Page['getByRole']>[0]

export function findControl(page: Page, name: string | RegExp, role: Role = 'button') {
  // A sheet renders after the screen behind it, so the last match is the one on top.
  return page.getByRole(role, { name, exact: true }).last()
}

export function tapControl(name: string | RegExp, role?: Role): Step {
  return (page) => findControl(page, name, role).click()
}

export function openTab(name: string): Step {
  return tapControl(name, 'tab')
}

export function typeText(label: string | RegExp, text: string): Step {
  return async (page) => {
    const field = findControl(page, label, 'textbox')
    // A number field selects its text shortly after it gains the focus.
    await field.click({ delay: 100 })
    await field.fill(text)
  }
}
