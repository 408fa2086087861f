import { useMemo, useRef, useState } from 'react'
import { Keyboard, type ViewInstance } from 'react-native'
import { normalizeName } from '../model/fields'
import { MAX_NAME_LENGTH } from '../model/limits'
import { EXPORT_NOTICES, type ExportKind, type ExportOutcome } from '../report/exportNotices'
import { buildReportContent } from '../report/reportContent'
import { ReportPreview } from '../report/ReportPreview'
import { openPhoneSettings } from '../state/linkActions'
import { updatePreferences } from '../state/preferenceActions'
import { exportReport } from '../state/reportActions'
import { useAppState, useAppStore } from '../state/storeContext'
import { useRecord } from '../state/useRecord'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { Screen } from '../ui/Screen'
import { Row } from '../ui/Stack'
import { TextField } from '../ui/TextField'
import { useDebouncedValue } from '../ui/useDebouncedValue'
import { useExclusiveTask } from '../ui/useExclusiveTask'

/** Each change makes the phone draw the whole page again at export resolution. */
const NAME_DELAY_MS = 300

export function ReportScreen() {
  const store = useAppStore()
  const record = useRecord()
  const content = useMemo(() => buildReportContent(record), [record])
  const studentName = useAppState((state) => state.preferences.studentName)
  const previewName = useDebouncedValue(studentName, NAME_DELAY_MS)
  const [date] = useState(() => new Date())
  const pageRef = useRef<ViewInstance>(null)
  const { runningTask, outcome, runTask } = useExclusiveTask<ExportKind, ExportOutcome>()

  function startExport(kind: ExportKind) {
    Keyboard.dismiss()
    runTask(kind, async () => {
      // The capture must wait until the page shows the name as typed.
      if (previewName !== studentName) {
        await new Promise((resolve) => setTimeout(resolve, 2 * NAME_DELAY_MS))
      }
      return exportReport(store, kind, pageRef)
    })
  }

  const settingsAction = { label: 'Open Settings', onPress: () => openPhoneSettings(store) }
  const footer = (
    <>
      {outcome && (
        <Notice
          isAlert
          {...EXPORT_NOTICES[outcome]}
          action={outcome === 'photosDenied' ? settingsAction : undefined}
        />
      )}
      <Row gap="md" align="stretch">
        <Button
          fill
          tone="accent"
          icon="copy-outline"
          label="Copy Image"
          isLoading={runningTask === 'copy'}
          onPress={() => startExport('copy')}
        />
        <Button
          fill
          tone="accent"
          icon="download-outline"
          label="Save to Photos"
          isLoading={runningTask === 'photos'}
          onPress={() => startExport('photos')}
        />
      </Row>
      <Button
        icon="share-outline"
        label="Share PDF"
        isLoading={runningTask === 'pdf'}
        onPress={() => startExport('pdf')}
      />
    </>
  )

  return (
    <Screen footer={footer}>
      <TextField
        label="Name on the report"
        isLabelHidden
        placeholder="Name on the report (optional)"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={studentName}
        onChangeText={(text) => updatePreferences(store, { studentName: text })}
      />
      <ReportPreview
        content={content}
        studentName={normalizeName(previewName)}
        date={date}
        pageRef={pageRef}
      />
    </Screen>
  )
}
