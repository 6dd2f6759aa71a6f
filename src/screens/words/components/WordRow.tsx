import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { LineIcon } from '../../../components/LineIcon';
import { SwipeRow, type RowAction } from '../../../components/SwipeRow';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { joinFacts } from '../../../i18n/joinFacts';
import { wordsStrings } from '../../../i18n/words';
import type { SavedWord } from '../../../lib/words/types';
import { WordLines } from '../../lookup/components/WordLines';
import { useDeleteWord } from '../useDeleteWord';

function WordRowView({ word, isReadOnly }: { word: SavedWord; isReadOnly: boolean }) {
  const navigation = useNavigation();
  const strings = useStrings(wordsStrings);
  const deleteWord = useDeleteWord();
  const deleteAction: RowAction = {
    label: useStrings(commonStrings).delete,
    icon: 'trash',
    isDestructive: true,
    onPress: () => deleteWord(word),
  };
  return (
    <>
      <SwipeRow
        itemId={word.id}
        actions={isReadOnly ? [] : [deleteAction]}
        onPress={() => navigation.navigate('WordDetail', { wordId: word.id })}
      >
        <View className="flex-row items-center gap-3 px-gutter py-2.5">
          <WordLines word={word}>
            <Typography variant="caption" color="foregroundSubtle">
              {joinFacts([strings.formatCounts(word), isReadOnly && strings.readOnly])}
            </Typography>
          </WordLines>
          <LineIcon name="chevronRight" size="medium" color="foregroundSubtle" />
        </View>
      </SwipeRow>
      <Hairline />
    </>
  );
}

export const WordRow = memo(WordRowView);
