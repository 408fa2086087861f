import { updatePreferences } from '../../state/preferenceActions'
import { useAppState, useAppStore } from '../../state/storeContext'
import { IconBadge } from '../../ui/IconBadge'
import { ToggleRow } from '../../ui/Toggle'

export function GpaSharingRow() {
  const store = useAppStore()
  const isOn = useAppState((state) => state.preferences.includeGpaWhenSharing)
  return (
    <ToggleRow
      label="Include GPA when sharing"
      leading={<IconBadge icon="people-outline" />}
      value={isOn}
      onChange={(includeGpaWhenSharing) => updatePreferences(store, { includeGpaWhenSharing })}
    />
  )
}
