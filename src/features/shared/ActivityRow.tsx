import { IconTile } from '@/ui/Icon';
import { ListRow, type ListRowProps } from '@/ui/List';

import { type ActivityAppearance, useGetAppearance } from './activityAppearance';

function renderTile({ icon, color }: ActivityAppearance, size?: number) {
  return <IconTile icon={icon} color="onActivity" backgroundColor={color} size={size} />;
}

export function ActivityTile({ activityId, size }: { activityId: string; size?: number }) {
  return renderTile(useGetAppearance()(activityId), size);
}

/** A list row with an activity's tile. The default title is the activity's name. */
export function ActivityRow({
  activityId,
  ...props
}: { activityId: string } & Partial<ListRowProps>) {
  const appearance = useGetAppearance()(activityId);
  return <ListRow title={appearance.name} leading={renderTile(appearance)} {...props} />;
}
