import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui/Notice';

import { Sheet } from './Sheet';

/** The target of a link to a record that does not exist. */
export function MissingRecordSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.notFoundTitle')}>
      <Notice message={t('common.notFoundMessage')} />
    </Sheet>
  );
}
