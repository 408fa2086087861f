import type { StudentRecord } from '../../src/model/studentRecord'

export type PreviewFault = 'databaseOpen' | 'databaseWrite' | 'newerSchema'

/** The screenshot script sets these on the page before the bundle loads. */
export interface PreviewOptions {
  /** Replaces the database content at launch. */
  record?: StudentRecord
  faults?: PreviewFault[]
}

declare global {
  var previewOptions: PreviewOptions | undefined
}

export function hasFault(fault: PreviewFault): boolean {
  return globalThis.previewOptions?.faults?.includes(fault) ?? false
}

export function throwIfFault(fault: PreviewFault): void {
  if (hasFault(fault)) throw new Error(`Injected fault: ${fault}`)
}
