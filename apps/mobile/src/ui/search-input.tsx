import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { TextInput } from './text-input.tsx';

const DEBOUNCE_MS = 250;

interface SearchInputProps {
  /** Called when typing pauses. */
  onSearch: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ onSearch, autoFocus }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const handleChange = useDebouncedCallback(onSearch, DEBOUNCE_MS);
  return (
    <TextInput
      label={t('common.search')}
      placeholder={t('common.search')}
      onChangeText={handleChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      maxLength={100}
      enterKeyHint="search"
      clearButtonMode="while-editing"
    />
  );
}
