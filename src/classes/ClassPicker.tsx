import { BottomSheetSectionList } from '@gorhom/bottom-sheet'
import { useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'
import { formatClassCount, formatCount, formatList } from '../format/text'
import { classDetailsSchema, type ClassDetails } from '../model/course'
import { toggleItem } from '../model/lists'
import type { SchoolYear, Term } from '../model/term'
import { getTermName } from '../terms/termLabels'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout'
import { AddRow } from '../ui/AddRow'
import { Button } from '../ui/Button'
import { Card, Divider } from '../ui/Card'
import { ChipScroller } from '../ui/ChipScroller'
import { FieldError } from '../ui/FieldText'
import { playSelectionHaptic } from '../ui/haptics'
import { SearchField } from '../ui/SearchField'
import { useDiscardGuard } from '../ui/sheet/Sheet'
import { Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { TextButton } from '../ui/TextButton'
import { createCustomOption, getOptionId, type CatalogEntry, type ClassOption } from './catalog'
import { SUBJECTS, type Subject } from './catalogCourses'
import { getDefaultCredits } from './classDefaults'
import { ClassOptionRow } from './ClassOptionRow'
import { LevelTag } from './LevelTag'
import { listPickerSections, type PickerSection } from './pickerSections'

const SUBJECT_OPTIONS = [null, ...SUBJECTS].map((value) => ({ value, label: value ?? 'All' }))

interface Props {
  year: SchoolYear
  /** The terms that receive the new classes. */
  terms: Term[]
  suggestions: CatalogEntry[]
  onSubmit: (classes: ClassDetails[]) => void
}

export function ClassPicker({ year, terms, suggestions, onSubmit }: Props) {
  const [query, setQuery] = useState('')
  const [subject, setSubject] = useState<Subject | null>(null)
  const [customOptions, setCustomOptions] = useState<ClassOption[]>([])
  const [selectedOptions, setSelectedOptions] = useState<ClassOption[]>([])
  useDiscardGuard(selectedOptions.length > 0)

  const credits = getDefaultCredits(terms)
  const addedIds = new Set(terms.flatMap((term) => term.courses.map(getOptionId)))
  const sections = listPickerSections({ year, query, subject, suggestions, customOptions })
  const typedName = query.trim() ? classDetailsSchema.shape.name.safeParse(query) : null
  const typedOption = typedName?.success ? createCustomOption(typedName.data) : null

  const toggleOption = useCallback((option: ClassOption) => {
    playSelectionHaptic()
    setSelectedOptions((options) => toggleItem(options, option))
  }, [])

  function selectOptions(options: ClassOption[]) {
    playSelectionHaptic()
    setSelectedOptions([...new Set([...selectedOptions, ...options])])
  }

  function addCustomOption(option: ClassOption) {
    const existingOption = customOptions.find(({ id }) => id === option.id)
    if (!existingOption) setCustomOptions([...customOptions, option])
    selectOptions([existingOption ?? option])
    setQuery('')
  }

  function renderSectionHeader({ section }: { section: PickerSection }) {
    if (section.title === null) return null
    return (
      <Row wrap justify="space-between" style={styles.sectionHeader}>
        <Text role="heading" variant="footnoteMedium" color="textMuted">
          {section.title}
        </Text>
        {section.key === 'suggested' && (
          <TextButton label="Select all" onPress={() => selectOptions(section.data)} />
        )}
      </Row>
    )
  }

  return (
    <>
      <SearchField
        label="Search or type a class"
        value={query}
        onChangeText={(text) => {
          setQuery(text)
          setSubject(null)
        }}
      />
      <FieldError message={typedName?.error?.issues[0]?.message} />
      <ChipScroller options={SUBJECT_OPTIONS} value={subject} onChange={setSubject} />
      <Card style={styles.listCard}>
        <BottomSheetSectionList<ClassOption, PickerSection>
          // A new key scrolls back to the top when the filter changes.
          key={subject}
          sections={sections}
          keyExtractor={(option: ClassOption) => option.id}
          stickySectionHeadersEnabled={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          windowSize={7}
          contentContainerStyle={styles.listContent}
          renderSectionHeader={renderSectionHeader}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }: { item: ClassOption }) => (
            <ClassOptionRow
              option={item}
              isSelected={selectedOptions.includes(item)}
              isAdded={addedIds.has(item.id)}
              onToggle={toggleOption}
            />
          )}
          ListFooterComponent={
            typedOption ? (
              <>
                {sections.length > 0 && <Divider />}
                <AddRow
                  label={`Create “${typedOption.name}”`}
                  trailing={<LevelTag level={typedOption.level} />}
                  onPress={() => addCustomOption(typedOption)}
                />
              </>
            ) : undefined
          }
        />
      </Card>
      <Text variant="footnote" color="textMuted" align="center" isCompact>
        {formatCount(credits, 'credit')} each in {formatList(terms.map(getTermName))}. Tap a row
        later to change it.
      </Text>
      <Button
        label={
          selectedOptions.length > 0
            ? `Add ${formatClassCount(selectedOptions.length)}`
            : 'Pick your classes'
        }
        disabled={selectedOptions.length === 0}
        onPress={() =>
          onSubmit(
            selectedOptions.map(({ name, level, passFail }) => ({
              name,
              level,
              credits,
              passFail,
              excluded: false,
            })),
          )
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  listCard: { flex: 1, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  listContent: { paddingHorizontal: SPACING.lg },
  sectionHeader: { minHeight: MIN_TOUCH_SIZE },
})
