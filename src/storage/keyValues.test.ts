import { loadPreferences } from './keyValues'

const DEFAULT_PREFERENCES = { theme: 'system', includeGpaWhenSharing: false, studentName: '' }

it.each([null, '{"theme', '[]', '{"theme":"sepia"}'])(
  'returns the defaults for the stored value %j',
  async (json) => {
    expect(await loadPreferences({ getItem: async () => json })).toEqual(DEFAULT_PREFERENCES)
  },
)

it('keeps a valid field beside an invalid one', async () => {
  const json = '{"theme":"dark","includeGpaWhenSharing":"yes"}'

  expect(await loadPreferences({ getItem: async () => json })).toEqual({
    ...DEFAULT_PREFERENCES,
    theme: 'dark',
  })
})
