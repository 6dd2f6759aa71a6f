import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { LineIcon } from '../../../components/LineIcon';
import { RowPressable } from '../../../components/RowPressable';
import { Typography } from '../../../components/Typography';
import { usePushScreen } from '../../../hooks/usePushScreen';
import type { Author } from '../../../lib/catalogue/types';
import { formatAuthorFacts } from '../formatAuthorFacts';

export function AuthorRow({ author }: { author: Author }) {
  const { openAuthor } = usePushScreen();
  const facts = formatAuthorFacts(author);
  return (
    <>
      <RowPressable
        onPress={() => openAuthor(author.id)}
        className="min-h-row flex-row items-center gap-3 px-gutter py-2"
      >
        <View className="flex-1">
          <Typography variant="heading">{author.name}</Typography>
          {facts !== '' && (
            <Typography variant="caption" color="foregroundSubtle">
              {facts}
            </Typography>
          )}
        </View>
        <LineIcon name="chevronRight" size="medium" color="foregroundSubtle" />
      </RowPressable>
      <Hairline />
    </>
  );
}
