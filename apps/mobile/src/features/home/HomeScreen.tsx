import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useFeatures } from '../common/feature';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function HomeScreen() {
  const tabs = useFeatures().flatMap((feature) => feature.tab ?? []);
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} component={tab.component} />
      ))}
    </Tabs.Navigator>
  );
}
