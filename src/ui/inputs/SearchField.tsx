import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { Icon } from '../Icon';
import { IconButton } from '../buttons/IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export const SEARCH_DEBOUNCE_MS = 300;

interface SearchFieldProps extends Pick<InputBoxProps, 'label' | 'autoCapitalize'> {
  /** Receives the trimmed text when typing pauses, and at once on submit or when it is empty. */
  onSearch: (searchText: string) => void;
}

/** Holds its own text, so that a keystroke renders nothing outside it. */
export function SearchField({ onSearch, ...inputProps }: SearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  const debouncedSearch = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);

  function changeText(newText: string): void {
    setText(newText);
    debouncedSearch(newText.trim());
    if (newText === '') debouncedSearch.flush();
  }

  return (
    <InputBox
      {...inputProps}
      role="searchbox"
      placeholder={inputProps.label}
      enterKeyHint="search"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => debouncedSearch.flush()}
      leading={<Icon icon={Search} tone="secondary" size={18} />}
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            tone="secondary"
            label="Clear search"
            onPress={() => changeText('')}
          />
        )
      }
    />
  );
}
