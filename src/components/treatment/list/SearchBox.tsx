import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { Button, Icon, InputBox } from '@/components/ui';

const LABEL = 'Search by job ID or pesticide';
const DEBOUNCE_MS = 150;

export const SearchBox = memo(function SearchBox({
  onSearch,
}: {
  onSearch(query: string): void;
}): ReactNode {
  const [text, setText] = useState('');
  const searchSoon = useDebouncedCallback(onSearch, DEBOUNCE_MS);
  const change = (typed: string): void => {
    setText(typed);
    searchSoon(typed.trim());
  };

  return (
    <View className="flex-1">
      <InputBox
        label={LABEL}
        placeholder={LABEL}
        value={text}
        onChangeText={change}
        autoCapitalize="none"
        enterKeyHint="search"
        className="px-2 font-regular text-[16px]"
        before={
          <View className="pl-3">
            <Icon icon="search" tone="muted" />
          </View>
        }
        after={
          text !== '' && (
            <Button label="Clear" subject="search" variant="quiet" onPress={() => change('')} />
          )
        }
      />
    </View>
  );
});
