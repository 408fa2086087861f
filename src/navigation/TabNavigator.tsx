import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { TabParams } from '../model/routes'
import { GradesScreen } from '../screens/GradesScreen'
import { HomeScreen } from '../screens/HomeScreen'
import { PlanScreen } from '../screens/PlanScreen'
import { SchoolsScreen } from '../screens/SchoolsScreen'
import { FloatingTabBar } from './FloatingTabBar'

const Tabs = createBottomTabNavigator<TabParams>()

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Grades" component={GradesScreen} />
      <Tabs.Screen name="Plan" component={PlanScreen} />
      <Tabs.Screen name="Schools" component={SchoolsScreen} />
    </Tabs.Navigator>
  )
}
