import { useNavigation } from '@react-navigation/native'
import { ToolGrid, type Tool } from '../../home/ToolGrid'
import { SectionHeader } from '../../ui/SectionHeader'

export function HomeTools({ currentTermId }: { currentTermId: string }) {
  const { navigate } = useNavigation()
  const tools: Tool[] = [
    { label: 'Final exam', icon: 'calculator-outline', onPress: () => navigate('FinalExam') },
    { label: 'What if', icon: 'options-outline', onPress: () => navigate('WhatIf') },
    {
      label: 'Match my school',
      icon: 'git-compare-outline',
      onPress: () => navigate('MatchSchool'),
    },
    {
      label: 'Wrap up term',
      icon: 'lock-closed-outline',
      onPress: () => navigate('WrapUp', { termId: currentTermId }),
    },
    {
      label: 'Plan ahead',
      icon: 'flag-outline',
      onPress: () => navigate('Tabs', { screen: 'Plan' }),
    },
    {
      label: 'Dream schools',
      icon: 'school-outline',
      onPress: () => navigate('Tabs', { screen: 'Schools' }),
    },
  ]
  return (
    <>
      <SectionHeader title="Tools" />
      <ToolGrid tools={tools} />
    </>
  )
}
