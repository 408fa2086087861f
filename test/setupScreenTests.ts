import '@shopify/flash-list/jestSetup'
import { format } from 'node:util'
import { setUpTests } from 'react-native-reanimated'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock').bottomSheetMock)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

setUpTests()

let consoleMessages = []

// Reanimated initializes in a timer that it sets on import. It must fire before timers are faked.
beforeAll(() => new Promise((resolve) => setTimeout(resolve)))

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12), doNotFake: ['nextTick', 'queueMicrotask'] })
  consoleMessages = []
  for (const method of ['warn', 'error']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)))
  }
})

// Any console warning or error fails the test that caused it.
afterEach(() => {
  expect(consoleMessages).toEqual([])
})
