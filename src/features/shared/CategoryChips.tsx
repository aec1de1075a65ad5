import { CATEGORIES, type Category, CATEGORY_COLORS } from '@/domain/categories';
import { useTranslate } from '@/i18n/useTranslate';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/Field';

export function CategoryChips({
  value,
  onChange,
}: {
  value: Category;
  onChange: (category: Category) => void;
}) {
  const t = useTranslate();
  return (
    <Field label={t('activity.category')}>
      <ChipGroup>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`category.${category}`)}
            dotColor={CATEGORY_COLORS[category]}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
