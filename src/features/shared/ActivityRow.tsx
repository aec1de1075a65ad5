import { IconTile } from '@/ui/Icon';
import { ListRow, type ListRowProps } from '@/ui/List';

import { useGetAppearance } from './activityAppearance';

export function ActivityTile({ activityId, size }: { activityId: string; size?: number }) {
  const { icon, color } = useGetAppearance()(activityId);
  return <IconTile icon={icon} color="onActivity" backgroundColor={color} size={size} />;
}

/** A list row with an activity's tile. The default title is the activity's name. */
export function ActivityRow({
  activityId,
  ...props
}: { activityId: string } & Partial<ListRowProps>) {
  const { name, icon, color } = useGetAppearance()(activityId);
  return (
    <ListRow
      title={name}
      leading={<IconTile icon={icon} color="onActivity" backgroundColor={color} />}
      {...props}
    />
  );
}
