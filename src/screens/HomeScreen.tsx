import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { ReportCardIllustration } from '../classes/ReportCardIllustration'
import { formatClassCount, joinDetails } from '../format/text'
import { listChartPoints } from '../gpa/chartLayout'
import { GpaChart } from '../gpa/GpaChart'
import { CurrentClassList } from '../home/CurrentClassList'
import { CurrentGpaCard } from '../home/CurrentGpaCard'
import { GoalSummary } from '../home/GoalSummary'
import { NextTermNotice } from '../home/NextTermNotice'
import { usePlan } from '../state/derivedData'
import { useAppStore } from '../state/storeContext'
import { setCurrentTerm } from '../state/termActions'
import { useRecord } from '../state/useRecord'
import { formatYearName, getTermFullName } from '../terms/termLabels'
import { getCurrentTerm, hasCourses, listYearTerms } from '../terms/termQueries'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { IconButton } from '../ui/IconButton'
import { Screen } from '../ui/Screen'
import { TabTitle } from '../ui/ScreenTitle'
import { SectionHeader } from '../ui/SectionHeader'
import { ClassPickerSheet } from './containers/ClassPickerSheet'
import { HomeTools } from './containers/HomeTools'

export function HomeScreen() {
  const navigation = useNavigation()
  const store = useAppStore()
  const record = useRecord()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const plan = usePlan(record)
  const { breakdown } = plan
  const chartPoints = listChartPoints(breakdown.termResults)
  const currentTerm = getCurrentTerm(record.terms)
  const termResult = breakdown.termResults.at(-1)
  const classCount = currentTerm.courses.length
  const openGrades = () => navigation.navigate('Tabs', { screen: 'Grades' })

  const header = (
    <TabTitle
      title={formatYearName(currentTerm.year)}
      subtitle={joinDetails(
        getTermFullName(currentTerm),
        classCount > 0 && formatClassCount(classCount),
      )}
    >
      <IconButton
        icon="document-text-outline"
        label="Report"
        onPress={() => navigation.navigate('Report')}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </TabTitle>
  )

  return (
    <Screen header={header}>
      <CurrentGpaCard
        breakdown={breakdown}
        onOpenBreakdown={() => navigation.navigate('GpaBreakdown')}
      />
      <NextTermNotice
        terms={record.terms}
        onStartTerm={(termId) => setCurrentTerm(store, termId)}
      />
      {chartPoints.length > 0 && <GpaChart points={chartPoints} />}
      {hasCourses(record.terms) && termResult ? (
        <>
          <GoalSummary
            plan={plan}
            goal={record.goal}
            onOpenPlan={() => navigation.navigate('Tabs', { screen: 'Plan' })}
            onTryUpgrades={() => navigation.navigate('WhatIf', { withUpgrades: true })}
          />
          <SectionHeader title="This term" />
          <CurrentClassList
            termResult={termResult}
            ruleSet={record.ruleSet}
            onPressCourse={(courseId) => navigation.navigate('ClassDetail', { courseId })}
            onAddClasses={() => setIsPickerOpen(true)}
          />
        </>
      ) : (
        <EmptyState
          illustration={<ReportCardIllustration />}
          title="Start your report card"
          message="Pick your classes, then tap in the grades. Everything stays on this phone."
        >
          <Button icon="add" label="Add your first class" onPress={() => setIsPickerOpen(true)} />
        </EmptyState>
      )}
      <HomeTools currentTermId={currentTerm.id} />
      {isPickerOpen && (
        <ClassPickerSheet
          year={currentTerm.year}
          terms={
            currentTerm.kind === 'summer'
              ? [currentTerm]
              : listYearTerms(record.terms, currentTerm.year)
          }
          onClose={() => setIsPickerOpen(false)}
          onAdded={openGrades}
        />
      )}
    </Screen>
  )
}
