import { useTranslate } from '@/i18n/useTranslate';
import { Notice } from '@/ui/Notice';

import { Sheet } from './Sheet';

/** The target of a link to a record that does not exist. */
export function MissingRecordSheet() {
  const t = useTranslate();
  return (
    <Sheet title={t('common.notFoundTitle')}>
      <Notice message={t('common.notFoundMessage')} />
    </Sheet>
  );
}
