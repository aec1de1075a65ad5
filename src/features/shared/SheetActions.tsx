import Trash from 'lucide-react-native/icons/trash-2';

import { useTranslate } from '@/i18n/useTranslate';

import { Button, ButtonRow } from '@/ui/Button';

interface SheetActionsProps {
  saveLabel?: string;
  deleteLabel?: string;
  /** `null` disables the button. */
  onSave: (() => void) | null;
  onDelete?: () => void;
}

export function SheetActions({ saveLabel, deleteLabel, onSave, onDelete }: SheetActionsProps) {
  const t = useTranslate();
  return (
    <ButtonRow>
      {onDelete && (
        <Button
          variant="danger"
          icon={Trash}
          label={deleteLabel ?? t('common.delete')}
          onPress={() => onDelete()}
        />
      )}
      <Button label={saveLabel ?? t('common.save')} disabled={!onSave} onPress={() => onSave?.()} />
    </ButtonRow>
  );
}
