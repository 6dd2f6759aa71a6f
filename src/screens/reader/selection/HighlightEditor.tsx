import { useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { TextButton } from '../../../components/TextButton';
import { TextField } from '../../../components/TextField';
import { Typography } from '../../../components/Typography';
import { useDeleteHighlight } from '../../../hooks/useDeleteHighlight';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { formatCount } from '../../../i18n/formats';
import { readerStrings } from '../../../i18n/reader';
import { MAX_NOTE_LENGTH, normalizeNote } from '../../../lib/reader/highlights';
import type { Highlight } from '../../../lib/reading/types';
import { ColorPicker } from './ColorPicker';
import { useRangeActions } from './useRangeActions';

const MIN_COUNTED_NOTE_LENGTH = MAX_NOTE_LENGTH * 0.8;

interface HighlightEditorProps {
  initialHighlight: Highlight;
  isNoteFocused?: boolean;
  isUnsaved: boolean;
  onEdit(highlight: Highlight): void;
  onDone(): void;
  onDiscard(): void;
}

export function HighlightEditor(props: HighlightEditorProps) {
  const { initialHighlight, isNoteFocused, isUnsaved, onEdit, onDone, onDiscard } = props;
  const strings = useStrings(readerStrings).highlight;
  const { delete: deleteLabel, done, retry } = useStrings(commonStrings);
  const deleteHighlight = useDeleteHighlight();
  const { openQuoteCard } = useRangeActions();
  const [highlight, setHighlight] = useState(initialHighlight);
  const [noteText, setNoteText] = useState(initialHighlight.note ?? '');

  function applyEdit(changes: Partial<Highlight>) {
    const editedHighlight = { ...highlight, ...changes };
    setHighlight(editedHighlight);
    onEdit(editedHighlight);
  }

  return (
    <ScrollView contentContainerClassName="gap-3 px-gutter" keyboardShouldPersistTaps="handled">
      <Typography variant="quotation" numberOfLines={2}>
        {highlight.text}
      </Typography>
      <View className="flex-row items-center justify-between">
        <ColorPicker value={highlight.color} onChange={color => applyEdit({ color })} />
        <IconButton
          icon="trash"
          color="foregroundMuted"
          label={deleteLabel}
          onPress={() => {
            onDiscard();
            deleteHighlight(highlight);
          }}
        />
      </View>
      <TextField
        label={strings.note}
        placeholder={strings.notePlaceholder}
        value={noteText}
        onChangeText={text => {
          setNoteText(text);
          applyEdit({ note: normalizeNote(text) });
        }}
        multiline
        autoFocus={isNoteFocused}
        maxLength={MAX_NOTE_LENGTH}
        textAlignVertical="top"
        className="h-24 rounded-button bg-mutedBackground p-3"
      />
      {noteText.length >= MIN_COUNTED_NOTE_LENGTH && (
        <Typography variant="caption" color="foregroundSubtle" className="text-right">
          {`${formatCount(noteText.length)} / ${formatCount(MAX_NOTE_LENGTH)}`}
        </Typography>
      )}
      {isUnsaved && (
        <View className="flex-row items-center gap-3">
          <Typography role="alert" color="error" className="flex-1">
            {strings.unsaved}
          </Typography>
          <TextButton label={strings.discard} onPress={onDiscard} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          variant="secondary"
          isCompact
          label={strings.quoteCard}
          onPress={() => {
            Keyboard.dismiss();
            void openQuoteCard(highlight);
          }}
          className="min-w-[45%] grow"
        />
        <ActionButton
          isCompact
          label={isUnsaved ? retry : done}
          onPress={onDone}
          className="min-w-[45%] grow"
        />
      </View>
    </ScrollView>
  );
}
