import { answerStrings } from '../../i18n/aiAnswers';
import { grammarStrings } from '../../i18n/grammar';
import { memoizeAsync } from '../async/memoizeAsync';
import type { Dictionary, ReorderCandidates } from '../dictionary/types';
import type { FacetContext } from './facets/answerParts';
import { explainEnglish } from './facets/english';
import { explainEtymology } from './facets/etymology';
import { explainExamples } from './facets/examples';
import { explainMeaning } from './facets/meaning';
import { explainSynonyms } from './facets/synonyms';
import { explainUsage } from './facets/usage';
import { createCandidateRanker } from './model/rankCandidates';
import { selectSenses } from './model/selectSenses';
import type { ContextModel } from './model/types';
import { verifyModel } from './model/verifyModel';
import { assistPassage, type Assistance, type AssistRequest } from './readingAssist';
import type { Answer, ExplanationRequest, Facet } from './types';

export interface AiEngine {
  /** Resolves with whether the model loads and answers. */
  checkModel(): Promise<boolean>;
  /** Keeps the dictionary's order if the model fails. */
  reorderCandidates: ReorderCandidates;
  explainWord(request: ExplanationRequest): Promise<Answer>;
  assistReading(request: AssistRequest): Promise<Assistance>;
}

const FACET_COMPOSERS: Record<Facet, (context: FacetContext) => Promise<Answer>> = {
  meaning: explainMeaning,
  etymology: explainEtymology,
  usage: explainUsage,
  examples: explainExamples,
  synonyms: explainSynonyms,
  english: explainEnglish,
};

/** The model is loaded on first use. */
export function createAiEngine(
  inferenceRuntime: { loadModel(): Promise<ContextModel> },
  dictionary: Dictionary,
): AiEngine {
  const loadModel = memoizeAsync(async () => inferenceRuntime.loadModel());
  return {
    checkModel: () => loadModel().then(verifyModel, () => false),

    reorderCandidates: (passage, candidates, offset) =>
      loadModel()
        .then(model => createCandidateRanker(model)(passage, candidates, offset))
        .catch(() => candidates),

    async explainWord(request) {
      const { passage, word, facet, language } = request;
      const model = await loadModel();
      const use = { text: passage.text, start: word.start, end: word.end };
      const [selection] = word.entry
        ? await selectSenses(model, [{ use, entry: word.entry }])
        : [null];
      return FACET_COMPOSERS[facet]({
        ...request,
        dictionary,
        model,
        use,
        selection,
        sense: selection?.rankedSenses[0].sense ?? null,
        strings: answerStrings[language],
        labels: grammarStrings[language],
      });
    },

    assistReading: async request =>
      assistPassage({ dictionary, model: await loadModel() }, request),
  };
}
