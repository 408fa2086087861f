import { generateRecord } from '../../dev/records/generateRecord'
import { createTestDevice } from '../../test/testDevice'
import { openAppStore } from './appStore'

it.each([1, 20])('runs 11 statements at launch with %d classes a year', async (classesPerYear) => {
  const record = generateRecord({
    current: { year: 12, index: 0 },
    classesPerYear,
    scoresPerCategory: 2,
  })
  const { database, services } = await createTestDevice({ record })

  await openAppStore(services)

  expect(database.statements).toHaveLength(11)
})
