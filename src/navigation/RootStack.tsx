import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack'
import { useReducedMotion } from 'react-native-reanimated'
import type { RootStackParams } from '../model/routes'
import { ClassDetailScreen } from '../screens/ClassDetailScreen'
import { CompareScreen } from '../screens/CompareScreen'
import { DataSourcesScreen } from '../screens/DataSourcesScreen'
import { FinalExamScreen } from '../screens/FinalExamScreen'
import { GpaBreakdownScreen } from '../screens/GpaBreakdownScreen'
import { GradingRulesScreen } from '../screens/GradingRulesScreen'
import { MatchSchoolScreen } from '../screens/MatchSchoolScreen'
import { OnboardingScreen } from '../screens/OnboardingScreen'
import { PaywallScreen } from '../screens/PaywallScreen'
import { PrivacyScreen } from '../screens/PrivacyScreen'
import { ReportScreen } from '../screens/ReportScreen'
import { SchoolYearScreen } from '../screens/SchoolYearScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { SetupScreen } from '../screens/SetupScreen'
import { TermsScreen } from '../screens/TermsScreen'
import { WhatIfScreen } from '../screens/WhatIfScreen'
import { WrapUpScreen } from '../screens/WrapUpScreen'
import { useAppState } from '../state/storeContext'
import { useTheme } from '../theme/ThemeProvider'
import { TYPOGRAPHY } from '../theme/typography'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator<RootStackParams>()

const NO_HEADER = { headerShown: false }

export function RootStack() {
  const { colors } = useTheme()
  const stage = useAppState((state) => (state.hasAccess ? state.setupStage : 'paywall'))
  const { fontFamily, fontSize } = TYPOGRAPHY.title
  const screenOptions: NativeStackNavigationOptions = {
    animation: useReducedMotion() ? 'none' : 'default',
    headerBackButtonDisplayMode: 'minimal',
    // The iOS back menu can skip several screens, which would bypass LeaveGuard.
    headerBackButtonMenuEnabled: false,
    headerShadowVisible: false,
    headerTintColor: colors.accent,
    headerTitleAlign: 'center',
    // The font file is already bold. A bold fontWeight would make Android use the system font.
    headerTitleStyle: { fontFamily, fontSize, fontWeight: 'normal', color: colors.text },
  }

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {stage === 'paywall' && (
        <Stack.Screen name="Paywall" component={PaywallScreen} options={NO_HEADER} />
      )}
      {stage === 'onboarding' && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} options={NO_HEADER} />
      )}
      {stage === 'grid' && (
        <Stack.Screen name="Setup" component={SetupScreen} options={NO_HEADER} />
      )}
      {stage === 'complete' && (
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ ...NO_HEADER, title: 'Capward' }}
        />
      )}
      {(stage === 'grid' || stage === 'complete') && (
        <Stack.Group>
          <Stack.Screen
            name="GpaBreakdown"
            component={GpaBreakdownScreen}
            options={{ title: 'How we got this' }}
          />
          <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
          <Stack.Screen
            name="FinalExam"
            component={FinalExamScreen}
            options={{ title: 'Final exam' }}
          />
          <Stack.Screen name="WrapUp" component={WrapUpScreen} />
          <Stack.Screen
            name="MatchSchool"
            component={MatchSchoolScreen}
            options={{ title: 'Match my school' }}
          />
          <Stack.Screen
            name="WhatIf"
            component={WhatIfScreen}
            // On iOS 26 the back swipe starts anywhere by default, which competes with the sliders.
            options={{ title: 'What if', fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen
            name="DataSources"
            component={DataSourcesScreen}
            options={{ title: 'Data sources' }}
          />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="GradingRules"
            component={GradingRulesScreen}
            options={{ title: 'Grading rules' }}
          />
          <Stack.Screen
            name="SchoolYear"
            component={SchoolYearScreen}
            options={{ title: 'School year' }}
          />
        </Stack.Group>
      )}
      {/* The key closes these two screens when the stage changes beneath them. */}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="Terms" component={TermsScreen} options={{ title: 'Terms of use' }} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  )
}
