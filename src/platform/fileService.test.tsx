import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { fileService } from './fileService'

// The files live in the in-memory file system that expo-file-system provides for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

async function createCacheFile(name, text) {
  const file = new File(Paths.cache, name)
  await file.write(text)
  return file
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0])
}

it('shares the printed PDF under the given name', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue(await createCacheFile('8f3a.pdf', '%PDF'))

  await fileService.sharePdf('report.pdf', '<html></html>')

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['report.pdf', '%PDF'])
})

it('deletes the previous export', async () => {
  await fileService.shareJson('first.json', '{}')
  const firstFile = getSharedFile()

  await fileService.shareJson('second.json', '{}')

  expect([firstFile.exists, getSharedFile().exists]).toEqual([false, true])
})

describe('with a picked file', () => {
  let cachedCopy

  beforeEach(async () => {
    cachedCopy = await createCacheFile('picked.json', '{}')
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [cachedCopy] })
  })

  it('resolves its text', async () => {
    expect(await fileService.pickTextFile(jest.fn())).toBe('{}')
  })

  it('deletes its cached copy', async () => {
    await fileService.pickTextFile(jest.fn())

    expect(cachedCopy.exists).toBe(false)
  })
})

it('resolves null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await fileService.pickTextFile(jest.fn())).toBeNull()
})
