import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Shapes from 'lucide-react-native/icons/shapes';
import Sofa from 'lucide-react-native/icons/sofa';

import { MenuRow } from '@/features/shared/MenuRow';
import { Sheet } from '@/features/shared/Sheet';
import { useTranslate } from '@/i18n/useTranslate';
import { List } from '@/ui/List';

import { useDayParams } from './useDayParams';

export function DayMenuSheet() {
  const t = useTranslate();
  const day = useDayParams();
  return (
    <Sheet title={t('dayEditor.title')}>
      <List>
        <MenuRow
          icon={LayoutTemplate}
          title={t('templates.title')}
          onPress={() =>
            router.replace({ pathname: '/templates', params: { schedule: day.schedule } })
          }
        />
        <MenuRow
          icon={Copy}
          title={t('copyDay.title')}
          onPress={() => router.replace({ pathname: '/copy-day', params: { ...day } })}
        />
        <MenuRow
          icon={CalendarDays}
          title={t('calendar.title')}
          onPress={() =>
            router.replace({ pathname: '/calendar-import', params: { target: 'block' } })
          }
        />
        <MenuRow
          icon={Sofa}
          title={t('weekendDays.title')}
          onPress={() => router.replace('/weekend-days')}
        />
        <MenuRow
          icon={Shapes}
          title={t('activity.all')}
          onPress={() => router.replace('/activities')}
        />
      </List>
    </Sheet>
  );
}
