import type { ReactNode } from 'react';
import type { MenuItem } from '@/components/MenuSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { languageChanged, selectLanguage } from '@/store/settings/slice';
import { LANGUAGE_NAMES } from './languages';
import { PickerRow } from './PickerRow';

export function LanguageRow(): ReactNode {
  const dispatch = useAppDispatch();
  const currentLanguage = useAppSelector(selectLanguage);

  function createOption(language: string | undefined, label: string): MenuItem {
    return {
      label,
      isSelected: language === currentLanguage,
      onPress: () => dispatch(languageChanged(language)),
    };
  }

  return (
    <PickerRow
      icon="translate"
      title="Metadata language"
      options={[
        createOption(undefined, 'Same as this device'),
        ...Object.entries(LANGUAGE_NAMES).map(([language, name]) =>
          createOption(language, name),
        ),
      ]}
    />
  );
}
