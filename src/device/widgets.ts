import type { WidgetSnapshot } from '@/domain/widgetSnapshot';

export interface Widgets {
  update(snapshot: WidgetSnapshot): Promise<void>;
}
