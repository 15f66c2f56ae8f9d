import { useState, type ReactNode } from 'react';

import { CATEGORIES, type Category } from '@/core/spare';
import { strings } from '@/i18n/strings';
import { Field } from '@/ui/components/Field';
import { MenuDialog } from '@/ui/components/MenuDialog';
import { SelectButton } from '@/ui/components/SelectButton';
import { CATEGORY_ICONS } from '@/ui/spares/categoryIcons';

interface CategoryInputProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryInput({ value, onChange }: CategoryInputProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = strings.fields.category;
  return (
    <Field label={label}>
      <SelectButton
        label={label}
        value={strings.categories[value]}
        icon={CATEGORY_ICONS[value]}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuDialog
          label={label}
          options={CATEGORIES}
          selected={value}
          getLabel={(category) => strings.categories[category]}
          getIcon={(category) => CATEGORY_ICONS[category]}
          onSelect={onChange}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Field>
  );
}
