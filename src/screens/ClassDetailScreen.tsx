import { useEffect, useLayoutEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { CategoryTemplateList } from '../classes/CategoryTemplateList'
import { listCategoryTemplates } from '../classes/categoryTemplates'
import { ClassFactsCard } from '../classes/ClassFactsCard'
import { CategoryList } from '../gradebook/CategoryList'
import { CourseSummaryCard } from '../gradebook/CourseSummaryCard'
import { GradeOverrideNotice } from '../gradebook/GradeOverrideNotice'
import type { ScreenProps } from '../model/routes'
import { setGrade } from '../state/classActions'
import { saveCategories } from '../state/gradebookActions'
import { useAppStore } from '../state/storeContext'
import { useRecord } from '../state/useRecord'
import { getTermLabel } from '../terms/termLabels'
import { findTermCourse, listYearTerms } from '../terms/termQueries'
import { SPACING } from '../theme/layout'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { Screen } from '../ui/Screen'
import { Row } from '../ui/Stack'
import { TextButton } from '../ui/TextButton'
import { CategorySheet } from './containers/CategorySheet'
import { ClassFormSheet } from './containers/ClassFormSheet'
import { GradeSheet } from './containers/GradeSheet'
import { ScoreSheet, type ScoreSheetTarget } from './containers/ScoreSheet'
import { TrialScoreSheet } from './containers/TrialScoreSheet'

export function ClassDetailScreen({ navigation, route }: ScreenProps<'ClassDetail'>) {
  const { courseId } = route.params
  const store = useAppStore()
  const { terms, ruleSet } = useRecord()
  const [openSheet, setOpenSheet] = useState<'class' | 'grade' | 'categories' | 'trial' | null>(
    null,
  )
  const [scoreTarget, setScoreTarget] = useState<ScoreSheetTarget | null>(null)
  const termCourse = findTermCourse(terms, courseId)
  const title = termCourse?.course.name ?? ''
  const isLocked = termCourse?.term.status === 'locked'
  const isDeleted = !termCourse

  useLayoutEffect(() => {
    const renderEditButton = () => (
      <View style={styles.headerButton}>
        <TextButton
          label="Edit"
          spokenLabel="Edit class"
          variant="bodyMedium"
          onPress={() => setOpenSheet('class')}
        />
      </View>
    )
    navigation.setOptions({ title, headerRight: isLocked ? undefined : renderEditButton })
  }, [navigation, title, isLocked])
  useEffect(() => {
    if (isDeleted) navigation.goBack()
  }, [navigation, isDeleted])
  if (!termCourse) return null

  const { term, course } = termCourse
  const hasCategories = course.categories.length > 0
  const closeSheet = () => setOpenSheet(null)
  const footer = hasCategories && !isLocked && (
    <Row gap="md">
      <Button
        fill
        tone="accent"
        icon="flask-outline"
        label="Try a score"
        onPress={() => setOpenSheet('trial')}
      />
      <Button fill icon="add" label="Add score" onPress={() => setScoreTarget({})} />
    </Row>
  )

  return (
    <Screen footer={footer}>
      <CourseSummaryCard
        course={course}
        ruleSet={ruleSet}
        termLabel={getTermLabel(term)}
        isLocked={isLocked}
        link={
          isLocked
            ? undefined
            : { label: 'Final exam', onPress: () => navigation.navigate('FinalExam', { courseId }) }
        }
      />
      {isLocked ? (
        <Notice
          tone="neutral"
          icon="lock-closed"
          title={`${getTermLabel(term)} is locked.`}
          message="Its grades are on your transcript and can’t be changed."
          action={{
            label: 'View or unlock the term',
            onPress: () => navigation.navigate('WrapUp', { termId: term.id }),
          }}
        />
      ) : (
        <GradeOverrideNotice
          course={course}
          ruleSet={ruleSet}
          onUseScores={() => setGrade(store, courseId, null)}
        />
      )}
      {isLocked && <ClassFactsCard course={course} />}
      {hasCategories && (
        <CategoryList
          categories={course.categories}
          isLocked={isLocked}
          onEditWeights={() => setOpenSheet('categories')}
          onAddScore={(categoryId) => setScoreTarget({ categoryId })}
          onPressScore={(scoreId) => setScoreTarget({ scoreId })}
        />
      )}
      {!hasCategories && !isLocked && (
        <CategoryTemplateList
          templates={listCategoryTemplates(terms, termCourse)}
          onSelect={(details) => saveCategories(store, courseId, details)}
          onCreateOwn={() => setOpenSheet('categories')}
          onEnterGrade={() => setOpenSheet('grade')}
        />
      )}

      {openSheet === 'class' && (
        <ClassFormSheet
          classId={course.classId}
          courseId={courseId}
          terms={listYearTerms(terms, term.year)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'categories' && <CategorySheet course={course} onClose={closeSheet} />}
      {openSheet === 'grade' && <GradeSheet termCourse={termCourse} onClose={closeSheet} />}
      {openSheet === 'trial' && <TrialScoreSheet course={course} onClose={closeSheet} />}
      {scoreTarget && (
        <ScoreSheet course={course} target={scoreTarget} onClose={() => setScoreTarget(null)} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: SPACING.sm },
})
