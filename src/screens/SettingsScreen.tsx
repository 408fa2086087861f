import { useNavigation } from '@react-navigation/native'
import { joinDetails } from '../format/text'
import { describeCap, describePreset } from '../rules/ruleLabels'
import { updatePreferences } from '../state/preferenceActions'
import { useAppState, useAppStore } from '../state/storeContext'
import { useRecord } from '../state/useRecord'
import { formatGradeLevel, TERM_SYSTEM_LABELS } from '../terms/termLabels'
import { getCurrentTerm, getTermSystem } from '../terms/termQueries'
import { ListCard } from '../ui/Card'
import { Footnote } from '../ui/Footnote'
import { IconBadge } from '../ui/IconBadge'
import { ListRow } from '../ui/ListRow'
import { Screen } from '../ui/Screen'
import { SectionHeader } from '../ui/SectionHeader'
import { SegmentedControl } from '../ui/SegmentedControl'
import { Column, Row } from '../ui/Stack'
import { TextButton } from '../ui/TextButton'
import { GpaSharingRow } from './containers/GpaSharingRow'
import { PurchaseSettings } from './containers/PurchaseSettings'
import { RestoreBackupRow } from './containers/RestoreBackupRow'
import { SaveBackupRow } from './containers/SaveBackupRow'

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const

export function SettingsScreen() {
  const navigation = useNavigation()
  const store = useAppStore()
  const { ruleSet, terms } = useRecord()
  const preferences = useAppState((state) => state.preferences)
  const { year } = getCurrentTerm(terms)

  return (
    <Screen>
      <ListCard>
        <ListRow
          title="Grading rules"
          subtitle={`${describePreset(ruleSet)}, ${describeCap(ruleSet)}`}
          leading={<IconBadge icon="ribbon-outline" />}
          onPress={() => navigation.navigate('GradingRules')}
        />
        <ListRow
          title="School year"
          subtitle={joinDetails(
            formatGradeLevel(year),
            TERM_SYSTEM_LABELS[getTermSystem(terms, year)].toLowerCase(),
          )}
          leading={<IconBadge icon="calendar-outline" />}
          onPress={() => navigation.navigate('SchoolYear')}
        />
      </ListCard>

      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={preferences.theme}
        onChange={(theme) => updatePreferences(store, { theme })}
      />

      <SectionHeader title="Your data" />
      <ListCard>
        <GpaSharingRow />
        <SaveBackupRow />
        <RestoreBackupRow />
      </ListCard>

      <PurchaseSettings />

      <Column>
        <Footnote>
          GPA figures are estimates and college averages are approximate. Your school’s transcript
          is the official record.
        </Footnote>
        <Row wrap gap="xl" justify="center">
          <TextButton label="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <TextButton label="Terms" onPress={() => navigation.navigate('Terms')} />
          <TextButton label="Data sources" onPress={() => navigation.navigate('DataSources')} />
        </Row>
      </Column>
    </Screen>
  )
}
