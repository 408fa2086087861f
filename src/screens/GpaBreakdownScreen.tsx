import { useState } from 'react'
import { FlatList } from 'react-native'
import { formatOptionalGpa } from '../format/numbers'
import { formatCount } from '../format/text'
import { GpaEquationCard } from '../gpa/GpaEquationCard'
import { GpaKindControl } from '../gpa/GpaKindControl'
import { GpaStepsCard } from '../gpa/GpaStepsCard'
import { TermBreakdownTable } from '../gpa/TermBreakdownTable'
import type { GpaKind } from '../model/goal'
import { useGpaBreakdown } from '../state/derivedData'
import { useRecord } from '../state/useRecord'
import { ListCard } from '../ui/Card'
import { ListRow } from '../ui/ListRow'
import { getContentScrollProps, ScreenFrame, useContentBottomPadding } from '../ui/Screen'
import { Column } from '../ui/Stack'
import { Text } from '../ui/Text'
import { NoGradesState } from './containers/NoGradesState'

/** How We Got This. */
export function GpaBreakdownScreen() {
  const record = useRecord()
  const [kind, setKind] = useState<GpaKind>('weighted')
  const scrollProps = getContentScrollProps(useContentBottomPadding())
  const { termResults, currentGpa, transcriptGpa } = useGpaBreakdown(record)
  const latestFirstResults = termResults.filter(({ term }) => term.courses.length > 0).reverse()

  const summary = (
    <Column gap="md">
      <GpaKindControl value={kind} onChange={setKind} />
      {currentGpa ? (
        <GpaEquationCard gpa={currentGpa} kind={kind} />
      ) : (
        <NoGradesState message="With your first grade, every step of the math shows up here." />
      )}
      <GpaStepsCard ruleSet={record.ruleSet} kind={kind} />
    </Column>
  )
  const transcriptCard = (
    <ListCard>
      <ListRow
        title="Transcript GPA"
        subtitle={
          transcriptGpa
            ? `Locked terms only, ${formatCount(transcriptGpa.credits, 'credit')}`
            : 'Lock a term to start your transcript'
        }
        trailing={<Text variant="subheading">{formatOptionalGpa(transcriptGpa?.[kind])}</Text>}
      />
    </ListCard>
  )

  return (
    <ScreenFrame>
      <FlatList
        {...scrollProps}
        data={latestFirstResults}
        keyExtractor={({ term }) => term.id}
        // One item is a table of up to 30 rows.
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={5}
        ListHeaderComponent={summary}
        ListFooterComponent={transcriptCard}
        renderItem={({ item }) => (
          <TermBreakdownTable
            termResult={item}
            ruleSet={record.ruleSet}
            kind={kind}
            isCurrentTerm={item === termResults.at(-1)}
          />
        )}
      />
    </ScreenFrame>
  )
}
