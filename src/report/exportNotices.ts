import type { NoticeProps } from '../ui/Notice'

export type ExportKind = 'copy' | 'photos' | 'pdf'
export type ExportOutcome = `${ExportKind}Done` | `${ExportKind}Failed` | 'photosDenied'

const RETRY_ADVICE = 'Check that your phone has free space, then try again.'

export const EXPORT_NOTICES: Record<ExportOutcome, NoticeProps> = {
  copyDone: { tone: 'accent', title: 'Copied.', message: 'Paste the report wherever you like.' },
  photosDone: { tone: 'accent', title: 'Saved.', message: 'The report is in your Photos.' },
  // The share sheet does not report whether the student sent the file.
  pdfDone: { tone: 'accent', title: 'PDF created.', message: 'Tap Share PDF to send it again.' },
  copyFailed: { tone: 'danger', title: 'The image wasn’t copied.', message: RETRY_ADVICE },
  photosFailed: { tone: 'danger', title: 'The image wasn’t saved.', message: RETRY_ADVICE },
  pdfFailed: { tone: 'danger', title: 'The PDF wasn’t shared.', message: RETRY_ADVICE },
  photosDenied: {
    tone: 'warning',
    icon: 'images-outline',
    title: 'Capward can’t save to Photos yet.',
    message: 'Allow it to add photos, then try again.',
  },
}
