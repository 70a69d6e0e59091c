import { useState, type ReactElement } from 'react';

import { IconButton } from './IconButton';
import { SearchInput } from './SearchInput';

interface HeaderSearch {
  isSearching: boolean;
  /** Trimmed, and empty while the search is closed. */
  searchText: string;
  /** Opens and closes the search. Place it in the header's `actions`. */
  searchButton: ReactElement;
  /** Place it in the header's `children`. */
  searchInput: ReactElement | null;
}

export function useHeaderSearch(labels: { button: string; input: string }): HeaderSearch {
  const [text, setText] = useState<string | null>(null);
  if (text === null) {
    const searchButton = (
      <IconButton icon="search-outline" label={labels.button} onPress={() => setText('')} />
    );
    return { isSearching: false, searchText: '', searchButton, searchInput: null };
  }
  return {
    isSearching: true,
    searchText: text.trim(),
    searchButton: <IconButton icon="close" label="Close search" onPress={() => setText(null)} />,
    searchInput: <SearchInput label={labels.input} value={text} onChangeText={setText} autoFocus />,
  };
}
