import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { memo, useEffect, useMemo, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { formatCount } from '../format/text'
import type { College } from '../model/college'
import { SPACING } from '../theme/layout'
import { AddRow } from '../ui/AddRow'
import { Button } from '../ui/Button'
import { Divider } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { IconButton } from '../ui/IconButton'
import { useContentBottomPadding } from '../ui/Screen'
import { Text } from '../ui/Text'
import { useStableCallback } from '../ui/useStableCallback'
import { BUILT_IN_COLLEGES } from './collegeLookup'
import { CollegeRow } from './CollegeRow'
import { searchColleges } from './searchColleges'

interface RowHandlers {
  unweightedGpa: number | null
  /** Must have a stable identity: rows are memoized. */
  onPress: (college: College) => void
  onToggle: (college: College) => void
}

interface Props extends RowHandlers {
  query: string
  dreamColleges: College[]
  onAddCustom: (name: string) => void
}

export function CollegeSearchResults({
  query,
  dreamColleges,
  unweightedGpa,
  onPress,
  onToggle,
  onAddCustom,
}: Props) {
  const paddingBottom = useContentBottomPadding()
  const handleToggle = useStableCallback(onToggle)
  const results = useMemo(() => {
    const customColleges = dreamColleges.filter((college) => !college.builtIn)
    return searchColleges(query, [...customColleges, ...BUILT_IN_COLLEGES])
  }, [query, dreamColleges])
  const listRef = useRef<FlashListRef<College>>(null)
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query])

  return (
    <FlashList
      ref={listRef}
      // The default would keep the previous results' first row in view, not the best match.
      maintainVisibleContentPosition={{ disabled: true }}
      data={results}
      keyExtractor={(college) => college.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => (
        <ResultRow
          college={item}
          isListed={dreamColleges.includes(item)}
          unweightedGpa={unweightedGpa}
          onPress={onPress}
          onToggle={handleToggle}
        />
      )}
      ListHeaderComponent={
        results.length > 0 ? (
          <Text variant="footnoteMedium" color="textMuted">
            {formatCount(results.length, 'college')}
          </Text>
        ) : null
      }
      ListFooterComponent={
        results.length > 0 ? (
          <AddRow label="Not here? Add it yourself" onPress={() => onAddCustom(query.trim())} />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title="No college found"
          message={`Check the spelling, or add “${query.trim()}” yourself.`}
        >
          <Button icon="add" label="Add Custom School" onPress={() => onAddCustom(query.trim())} />
        </EmptyState>
      }
    />
  )
}

const ResultRow = memo(function ResultRow({
  college,
  isListed,
  onToggle,
  ...rowProps
}: RowHandlers & { college: College; isListed: boolean }) {
  return (
    <CollegeRow
      {...rowProps}
      college={college}
      trailing={
        <IconButton
          icon={isListed ? 'checkmark-circle' : 'add-circle-outline'}
          label={`${isListed ? 'Remove' : 'Add'} ${college.name}`}
          variant="plain"
          color="accent"
          onPress={() => onToggle(college)}
        />
      }
    />
  )
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
})
