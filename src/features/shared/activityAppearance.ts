import Bike from 'lucide-react-native/icons/bike';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Shapes from 'lucide-react-native/icons/shapes';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TramFront from 'lucide-react-native/icons/tram-front';

import { isCalendarActivity } from '@/domain/activities';
import { type Category, CATEGORY_COLORS } from '@/domain/categories';
import { findById } from '@/domain/records';
import type { Activity } from '@/domain/schemas';
import { formatActivityName } from '@/i18n/activityName';
import { useTranslate } from '@/i18n/useTranslate';
import type { IconComponent } from '@/ui/Icon';

import { useCollection } from './services';

export const CATEGORY_ICONS: Record<Category, IconComponent> = {
  sleep: Moon,
  work: Briefcase,
  study: GraduationCap,
  commute: TramFront,
  chores: CookingPot,
  care: Heart,
  social_media: Smartphone,
  leisure: Bike,
  other: Shapes,
};

export interface ActivityAppearance {
  name: string;
  color: string;
  icon: IconComponent;
}

function getIcon(activity: Activity | undefined): IconComponent {
  if (!activity) return CircleOff;
  return isCalendarActivity(activity) ? CalendarDays : CATEGORY_ICONS[activity.category];
}

/** Returns the function that gives an activity's name, colour and icon, also for a deleted one. */
export function useGetAppearance(): (activityId: string) => ActivityAppearance {
  const t = useTranslate();
  const activities = useCollection('activities');
  return (activityId) => {
    const activity = findById(activities, activityId);
    return {
      name: formatActivityName(activity, t),
      color: activity?.color ?? CATEGORY_COLORS.other,
      icon: getIcon(activity),
    };
  };
}
