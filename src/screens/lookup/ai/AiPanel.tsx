import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Chip, ChipRow } from '../../../components/Chip';
import { Typography } from '../../../components/Typography';
import { useAppSelector, useAppStore } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { useToday } from '../../../hooks/useToday';
import { aiStrings } from '../../../i18n/ai';
import { getExplanationKey } from '../../../lib/ai/aiUsage';
import { FACETS } from '../../../lib/ai/types';
import { selectIsExplanationFree, selectRemainingExplanationCount } from '../../../store/aiSlice';
import { LookupSentence } from '../components/LookupSentence';
import type { Lookup, LookupPanelProps } from '../useLookup';
import { FacetAnswer } from './FacetAnswer';
import { LimitNotice } from './LimitNotice';

function Introduction({ onExplain }: { onExplain(): void }) {
  const strings = useStrings(aiStrings);
  return (
    <View className="gap-2 px-gutter pt-1">
      <ActionButton
        label={strings.explainMeaning}
        variant="secondary"
        icon="explain"
        isCompact
        onPress={onExplain}
      />
      <Typography variant="caption" color="foregroundSubtle">
        {strings.introduction}
      </Typography>
    </View>
  );
}

function WordExplanation({ lookup }: { lookup: Lookup }) {
  const { passage, word } = lookup;
  const strings = useStrings(aiStrings);
  const store = useAppStore();
  const today = useToday();
  const remainingCount = useAppSelector(state => selectRemainingExplanationCount(state, today));
  // Opening the tab spends nothing, so it starts on a facet only if that one is free.
  const [selectedFacet, setSelectedFacet] = useState(() =>
    FACETS.find(facet => selectIsExplanationFree(store.getState(), getExplanationKey(word, facet))),
  );
  return (
    <View className="grow pb-2 pt-1">
      <ChipRow>
        {FACETS.map(facet => (
          <Chip
            key={facet}
            label={strings.facets[facet]}
            isSelected={facet === selectedFacet}
            onPress={() => setSelectedFacet(facet)}
          />
        ))}
      </ChipRow>
      <View className="px-gutter pb-2 pt-1">
        <LookupSentence text={passage.text} range={word} />
      </View>
      {selectedFacet && (
        <FacetAnswer
          key={selectedFacet}
          lookup={lookup}
          facet={selectedFacet}
          remainingCount={remainingCount}
        />
      )}
      {!selectedFacet && remainingCount === 0 && <LimitNotice />}
      {!selectedFacet && remainingCount !== 0 && (
        <Introduction onExplain={() => setSelectedFacet('meaning')} />
      )}
    </View>
  );
}

/** A corrected word starts afresh, so that the selected facet is not charged for it unasked. */
export function AiPanel({ lookup }: LookupPanelProps) {
  return <WordExplanation key={getExplanationKey(lookup.word, 'meaning')} lookup={lookup} />;
}
