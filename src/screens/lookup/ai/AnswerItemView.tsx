import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import type { AnswerItem, GlossedPhrase } from '../../../lib/ai/types';
import { MarkedExcerpt } from '../components/MarkedExcerpt';
import { ExampleRow, SourceWorkRow } from './SourceRows';

function Term({ text, reading, detail }: Extract<AnswerItem, { kind: 'term' }>) {
  return (
    <View accessible className="py-0.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Typography variant="heading" font="mincho" accessibilityLanguage="ja" className="shrink">
          {text}
        </Typography>
        {reading !== '' && (
          <Typography variant="label" color="foregroundSubtle" className="shrink">
            {reading}
          </Typography>
        )}
      </View>
      {detail !== '' && <Typography color="foregroundMuted">{detail}</Typography>}
    </View>
  );
}

function InterlinearGloss({ phrases }: { phrases: GlossedPhrase[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-3.5 gap-y-2 py-1">
      {phrases.map(({ text, gloss, isMarked }, index) => (
        <View key={index} accessible className="max-w-full items-start">
          <MarkedExcerpt excerpt={{ text, start: 0, end: isMarked ? text.length : 0 }} />
          <Typography variant="label" accessibilityLanguage="en">
            {gloss}
          </Typography>
        </View>
      ))}
    </View>
  );
}

export function AnswerItemView({ item }: { item: AnswerItem }) {
  switch (item.kind) {
    case 'lead':
      return (
        <Typography variant="title" font="semibold">
          {item.text}
        </Typography>
      );
    case 'text':
      return <Typography color="foregroundMuted">{item.text}</Typography>;
    case 'note':
      return (
        <Typography variant="caption" color="foregroundSubtle">
          {item.text}
        </Typography>
      );
    case 'term':
      return <Term {...item} />;
    case 'gloss':
      return <InterlinearGloss phrases={item.phrases} />;
    case 'example':
      return <ExampleRow example={item} />;
    case 'work':
      return <SourceWorkRow workId={item.workId} detail={item.detail} />;
  }
}
