import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Icon } from '../content/icon.tsx';
import { spacing } from '../theme.ts';
import { TextInput } from './text-input.tsx';

const DEBOUNCE_MS = 250;
const ICON_SIZE = 20;

interface SearchInputProps {
  /** Called when typing pauses. */
  onSearch: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ onSearch, autoFocus }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const handleChange = useDebouncedCallback(onSearch, DEBOUNCE_MS);
  return (
    <View style={{ justifyContent: 'center' }}>
      <TextInput
        label={t('common.search')}
        placeholder={t('common.search')}
        onChangeText={handleChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={100}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        style={{ paddingLeft: spacing.lg + ICON_SIZE + spacing.md }}
      />
      <View style={{ position: 'absolute', left: spacing.lg, pointerEvents: 'none' }}>
        <Icon icon={Search} size={ICON_SIZE} />
      </View>
    </View>
  );
}
