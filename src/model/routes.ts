import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabParams = {
  Home: undefined
  Grades: undefined
  Plan: undefined
  Schools: undefined
}

export type RootStackParams = {
  Paywall: undefined
  Onboarding: undefined
  Setup: undefined
  Tabs: NavigatorScreenParams<TabParams>
  GpaBreakdown: undefined
  ClassDetail: { courseId: string }
  FinalExam: { courseId: string } | undefined
  WrapUp: { termId: string }
  MatchSchool: undefined
  /** `withUpgrades` starts the draft from the AP upgrades that reach the weighted goal. */
  WhatIf: { withUpgrades: true } | undefined
  /** `shareText` is an untrusted link, or a message that contains one. */
  Compare: { shareText: string }
  Report: undefined
  Settings: undefined
  GradingRules: undefined
  SchoolYear: undefined
  DataSources: undefined
  Privacy: undefined
  Terms: undefined
}

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>

// Types the result of useNavigation() in every screen.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
