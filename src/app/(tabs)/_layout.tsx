import { FocusBar } from '@/features/focus/FocusBar';
import { TabNavigator } from '@/features/root/TabNavigator';

export default function TabLayout() {
  return <TabNavigator accessory={<FocusBar />} />;
}
