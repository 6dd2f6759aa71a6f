import { View } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../i18n/common';
import { IconButton } from './IconButton';
import { LineIcon } from './LineIcon';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, query, onChange, autoFocus }: SearchFieldProps) {
  const strings = useStrings(commonStrings);
  return (
    <View className="mx-gutter flex-row items-center rounded-button bg-mutedBackground pl-3.5">
      <LineIcon name="search" size="medium" color="foregroundSubtle" />
      <TextField
        role="searchbox"
        label={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        spellCheck={false}
        returnKeyType="search"
        className="flex-1 px-2.5"
      />
      {query !== '' && (
        <IconButton
          icon="closeCircle"
          size="medium"
          color="foregroundSubtle"
          label={strings.clear}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
