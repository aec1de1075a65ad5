import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { ActivityChoice } from '@/domain/activities';
import { useTranslate } from '@/i18n/useTranslate';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Column } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';

import { getChoiceKey, useDescribeChoice } from './activityOptions';
import { CategoryChips } from './CategoryChips';
import { useActivityNameError } from './useActivityNameError';

const DEFAULT_COLLAPSED_COUNT = 8;

type NewChoice = Extract<ActivityChoice, { kind: 'new' }>;

interface ActivityPickerProps {
  /** The most likely first. */
  options: readonly ActivityChoice[];
  /** The number of options that show before "More". With 1, "More" also hides "New activity". */
  collapsedCount?: number;
  value: ActivityChoice | null;
  onChange: (choice: ActivityChoice | null) => void;
}

function NewActivityFields({
  value,
  onChange,
}: { value: NewChoice } & Pick<ActivityPickerProps, 'onChange'>) {
  const t = useTranslate();
  const nameError = useActivityNameError(value.name);
  return (
    <Column gap="md">
      <TextField
        autoFocus
        label={t('activity.name')}
        placeholder={t('activity.namePlaceholder')}
        value={value.name}
        error={value.name === '' ? null : nameError}
        onChangeText={(name) => onChange({ ...value, name })}
      />
      <CategoryChips
        value={value.category}
        onChange={(category) => onChange({ ...value, category })}
      />
      <Button variant="plain" label={t('activity.chooseExisting')} onPress={() => onChange(null)} />
    </Column>
  );
}

export function ActivityPicker({
  options,
  collapsedCount = DEFAULT_COLLAPSED_COUNT,
  value,
  onChange,
}: ActivityPickerProps) {
  const t = useTranslate();
  const describeChoice = useDescribeChoice();
  const [isExpanded, setIsExpanded] = useState(false);
  if (value?.kind === 'new') return <NewActivityFields value={value} onChange={onChange} />;

  // The "More" chip would take the place of a single remaining option.
  const isCollapsed = !isExpanded && options.length > collapsedCount + 1;
  const selectedKey = value && getChoiceKey(value);
  return (
    <ChipGroup>
      {(isCollapsed ? options.slice(0, collapsedCount) : options).map((option) => {
        const key = getChoiceKey(option);
        const { name, color } = describeChoice(option);
        return (
          <Chip
            key={key}
            role="radio"
            label={name}
            dotColor={color}
            isDotHollow={option.kind !== 'existing'}
            isSelected={key === selectedKey}
            onPress={() => onChange(option)}
          />
        );
      })}
      {isCollapsed && (
        <Chip label={t('common.more')} icon={ChevronDown} onPress={() => setIsExpanded(true)} />
      )}
      {!(isCollapsed && collapsedCount === 1) && (
        <Chip
          label={t('activity.new')}
          icon={Plus}
          onPress={() => onChange({ kind: 'new', name: '', category: 'other' })}
        />
      )}
    </ChipGroup>
  );
}
