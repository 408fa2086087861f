import { screen } from '@testing-library/react-native'
import { buildSampleRecord } from '../../dev/records/sampleStudent'
import { relaunchApp, renderApp } from '../../test/renderApp'
import { getButton, pressButton, typeText } from '../../test/userActions'

const PNG_BASE64 = 'UE5H'
let device
let services

beforeEach(async () => {
  device = await renderApp({ record: buildSampleRecord() })
  services = device.services
  services.captureView.mockResolvedValue(PNG_BASE64)
  await pressButton('Report')
})

describe.each([
  {
    label: 'Copy Image',
    getExportCall: () => services.sharing.copyImage,
    expectedArguments: [PNG_BASE64],
    successMessage: /^Copied/,
    failureMessage: /wasn’t copied/,
  },
  {
    label: 'Save to Photos',
    getExportCall: () => services.photos.saveImage,
    expectedArguments: ['Capward-GPA-report-2027-01-08.png', PNG_BASE64],
    successMessage: /^Saved/,
    failureMessage: /wasn’t saved/,
  },
  {
    label: 'Share PDF',
    getExportCall: () => services.files.sharePdf,
    expectedArguments: [
      'Capward-GPA-report-2027-01-08.pdf',
      expect.stringContaining(`base64,${PNG_BASE64}`),
    ],
    successMessage: /^PDF created/,
    failureMessage: /wasn’t shared/,
  },
])('$label', ({ label, getExportCall, expectedArguments, successMessage, failureMessage }) => {
  it('exports the captured page', async () => {
    await pressButton(label)

    expect(getExportCall()).toHaveBeenCalledWith(...expectedArguments)
  })

  it('shows success', async () => {
    await pressButton(label)

    expect(screen.getByRole('alert')).toHaveTextContent(successMessage)
  })

  it('shows a failure', async () => {
    getExportCall().mockRejectedValue(new Error('Export failed'))

    await pressButton(label)

    expect(screen.getByRole('alert')).toHaveTextContent(failureMessage)
  })
})

it('shows progress while the page is captured', async () => {
  services.captureView.mockReturnValue(new Promise(() => {}))

  await pressButton('Share PDF')

  expect(getButton('Share PDF')).toBeBusy()
})

it('keeps the name on the report across a relaunch', async () => {
  await typeText('Name on the report', 'Maya Okafor')

  await relaunchApp(device)
  await pressButton('Report')

  expect(screen.getByRole('img', { name: /^Report preview, Maya Okafor/ })).toBeOnTheScreen()
})
