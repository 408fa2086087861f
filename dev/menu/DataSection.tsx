import AsyncStorage from '@react-native-async-storage/async-storage'
import type { StudentRecord } from '../../src/model/studentRecord'
import { EMPTY_RECORD } from '../../src/storage/emptyRecord'
import { ListCard } from '../../src/ui/Card'
import { ListRow } from '../../src/ui/ListRow'
import { SectionHeader } from '../../src/ui/SectionHeader'
import { devServices } from '../devServices'
import { buildSampleRecord } from '../records/sampleStudent'
import { seedDatabase } from '../records/seedDatabase'

export function DataSection({ onRelaunch }: { onRelaunch: () => void }) {
  async function relaunchWithRecord(record: StudentRecord) {
    await seedDatabase(await devServices.openDatabase(), record)
    onRelaunch()
  }

  async function resetApp() {
    await AsyncStorage.clear()
    await relaunchWithRecord(EMPTY_RECORD)
  }

  return (
    <>
      <SectionHeader title="Data" />
      <ListCard>
        <ListRow
          title="Load the sample student"
          subtitle="Replaces all grades"
          onPress={() => relaunchWithRecord(buildSampleRecord())}
        />
        <ListRow
          title="Relaunch"
          subtitle="Reads everything from storage again"
          onPress={onRelaunch}
        />
        <ListRow
          title="Reset"
          subtitle="Starts as a new install"
          titleColor="danger"
          onPress={resetApp}
        />
      </ListCard>
    </>
  )
}
