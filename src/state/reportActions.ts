import type { RefObject } from 'react'
import type { ViewInstance } from 'react-native'
import { formatFileDate } from '../format/dates'
import type { ExportKind, ExportOutcome } from '../report/exportNotices'
import { createReportHtml } from '../report/reportHtml'
import type { AppStore } from './appStore'

export async function exportReport(
  store: AppStore,
  kind: ExportKind,
  pageRef: RefObject<ViewInstance | null>,
): Promise<ExportOutcome> {
  const { captureView, sharing, files, photos } = store.services
  try {
    if (kind === 'photos' && !(await photos.requestAddPermission())) return 'photosDenied'
    const pngBase64 = await captureView(pageRef)
    if (kind === 'copy') await sharing.copyImage(pngBase64)
    if (kind === 'photos') await photos.saveImage(`${createBaseName()}.png`, pngBase64)
    if (kind === 'pdf') await files.sharePdf(`${createBaseName()}.pdf`, createReportHtml(pngBase64))
    return `${kind}Done`
  } catch {
    return `${kind}Failed`
  }
}

function createBaseName(): string {
  return `Capward-GPA-report-${formatFileDate(new Date())}`
}
