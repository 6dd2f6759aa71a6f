import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { lookupStrings } from '../../../i18n/lookup';
import { parseReadingInput } from '../../../lib/words/readingInput';

const MAX_READING_LENGTH = 64;

interface ReadingEditorProps {
  initialReading: string;
  onApply(reading: string): void;
  onCancel(): void;
}

export function ReadingEditor({ initialReading, onApply, onCancel }: ReadingEditorProps) {
  const strings = useStrings(lookupStrings).reading;
  const { cancel } = useStrings(commonStrings);
  const [input, setInput] = useState(initialReading);
  const [rejectedInput, setRejectedInput] = useState<string>();

  function submitInput() {
    const reading = parseReadingInput(input);
    if (reading === null) {
      setRejectedInput(input);
    } else {
      onApply(reading);
    }
  }

  return (
    <View className="mt-1 gap-1 px-gutter">
      <View className="flex-row items-center rounded-button bg-mutedBackground">
        <TextField
          label={strings.label}
          placeholder={strings.label}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={submitInput}
          submitBehavior="submit"
          maxLength={MAX_READING_LENGTH}
          autoFocus
          autoCapitalize="none"
          spellCheck={false}
          disableFullscreenUI
          returnKeyType="done"
          className="flex-1 px-3.5"
        />
        <IconButton
          icon="close"
          size="medium"
          color="foregroundSubtle"
          label={cancel}
          onPress={onCancel}
        />
        <IconButton icon="check" size="medium" label={strings.apply} onPress={submitInput} />
      </View>
      {input === rejectedInput && (
        <Typography role="alert" variant="caption" color="error">
          {strings.invalid}
        </Typography>
      )}
    </View>
  );
}
