import { type IconComponent, IconTile } from '@/ui/Icon';
import { ListRow, type ListRowProps } from '@/ui/List';

export const MENU_TILE_SIZE = 32;

/** A row of Settings or of a menu. */
export function MenuRow({ icon, ...props }: ListRowProps & { icon: IconComponent }) {
  return <ListRow hasChevron leading={<IconTile icon={icon} size={MENU_TILE_SIZE} />} {...props} />;
}
