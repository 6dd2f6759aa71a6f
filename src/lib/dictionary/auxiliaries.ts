import type { BaseForm, ConjugationClass } from './conjugations';

export type InflectionId =
  | 'negative'
  | 'negativeConjecture'
  | 'negativeTe'
  | 'past'
  | 'recollection'
  | 'perfective'
  | 'resultative'
  | 'progressive'
  | 'completion'
  | 'te'
  | 'polite'
  | 'passive'
  | 'potential'
  | 'causative'
  | 'volitional'
  | 'conjecture'
  | 'presentConjecture'
  | 'pastConjecture'
  | 'obligation'
  | 'appearance'
  | 'desire'
  | 'conditional'
  | 'concessive'
  | 'simultaneous'
  | 'listing'
  | 'request'
  | 'nominal'
  | 'continuative'
  | 'imperative'
  | 'irrealis'
  | 'realis'
  | 'classicalTerminal'
  | 'classicalAttributive';

/** A cost is the negative log probability that the auxiliary follows, in that style of prose. */
type Costs = [modernCost: number, classicalCost: number];

/** The stems are written like the endings in conjugations.ts. */
export type Auxiliary = [
  id: InflectionId,
  dictionaryForm: string,
  stems: string,
  conjugationClass: ConjugationClass,
  baseForms: BaseForm[],
  costs: Costs,
];

const FREQUENT: Costs = [1.2, 1.5];
const GENERAL: Costs = [2.5, 2.5];
const MODERN: Costs = [2, 3.5];
const CLASSICAL: Costs = [5, 1.8];
const RARE_MODERN: Costs = [4, 5.5];
const RARE_CLASSICAL: Costs = [8, 4];

const CONTINUATIVES: BaseForm[] = ['continuative', 'auxiliaryContinuative'];
const TERMINALS: BaseForm[] = ['terminal', 'classicalTerminal', 'classicalAttributive'];

const MODERN_AUXILIARIES: Auxiliary[] = [
  ['te', 'て', 'て', 'teParticle', ['teBase', 'continuative', 'adverbial'], FREQUENT],
  ['te', 'で', 'で', 'teParticle', ['deBase'], FREQUENT],
  ['past', 'た', 'た', 'modernPast', ['teBase'], FREQUENT],
  ['past', 'だ', 'だ', 'modernPast', ['deBase'], FREQUENT],
  ['past', 'た', 'た', 'modernPast', ['continuative'], RARE_MODERN],
  ['past', 'でした', 'でした', 'invariable', ['contractedNegative'], FREQUENT],
  ['conditional', 'たら', 'たら たらば', 'invariable', ['teBase'], MODERN],
  ['conditional', 'だら', 'だら だらば', 'invariable', ['deBase'], MODERN],
  ['listing', 'たり', 'たり', 'invariable', ['teBase'], RARE_MODERN],
  ['listing', 'だり', 'だり', 'invariable', ['deBase'], RARE_MODERN],
  ['negative', 'ない', 'な', 'adjective', ['negativeBase', 'adverbial'], MODERN],
  ['negativeTe', 'ないで', 'ないで', 'invariable', ['negativeBase'], MODERN],
  ['negativeConjecture', 'まい', 'まい', 'invariable', ['terminal'], MODERN],
  ['negativeConjecture', 'まい', 'まい', 'invariable', ['longVolitionalBase'], RARE_MODERN],
  ['polite', 'ます', 'ま', 'masu', ['continuative'], MODERN],
  ['request', 'なさい', 'なさい', 'invariable', ['continuative'], RARE_MODERN],
  ['passive', 'れる', 'れ', 'ichidan', ['shortPassiveBase'], GENERAL],
  ['passive', 'られる', 'られ', 'ichidan', ['longPassiveBase'], GENERAL],
  ['causative', 'せる', 'せ', 'ichidan', ['shortPassiveBase'], GENERAL],
  ['causative', 'させる', 'させ', 'ichidan', ['longPassiveBase'], GENERAL],
  ['causative', 'す', '-', 'godanS', ['shortPassiveBase'], RARE_MODERN],
  ['potential', 'る', '-', 'ichidan', ['perfectBase'], [4, 7]],
  ['volitional', 'う', 'う ふ>う', 'invariable', ['shortVolitionalBase'], MODERN],
  ['volitional', 'よう', 'よう やう>よう', 'invariable', ['longVolitionalBase'], MODERN],
  ['desire', 'たい', 'た', 'adjective', ['continuative'], MODERN],
  ['desire', 'たがる', 'たが', 'godanR', ['continuative'], RARE_MODERN],
  ['appearance', 'そう', 'そう さう>そう', 'invariable', ['continuative', 'adjectiveStem'], MODERN],
  ['appearance', 'げ', 'げ', 'invariable', ['adjectiveStem'], GENERAL],
  ['appearance', 'がる', 'が', 'godanR', ['adjectiveStem'], RARE_MODERN],
  ['nominal', 'さ', 'さ', 'invariable', ['adjectiveStem'], GENERAL],
  ['progressive', 'いる', 'い', 'ichidan', ['teForm'], FREQUENT],
  ['progressive', 'いる', '-', 'ichidan', ['teForm'], RARE_MODERN],
  ['progressive', 'おる', 'お を>お', 'godanR', ['teForm'], MODERN],
  ['resultative', 'ある', 'あ', 'godanR', ['teForm'], MODERN],
  ['completion', 'しまう', 'しま', 'godanW', ['teForm'], MODERN],
  ['completion', 'ちまう', 'ちま ちゃ', 'godanW', ['teBase'], RARE_MODERN],
  ['completion', 'じまう', 'じま じゃ', 'godanW', ['deBase'], RARE_MODERN],
  ['conditional', 'ば', 'ば', 'invariable', ['realis'], FREQUENT],
  ['simultaneous', 'ながら', 'ながら', 'invariable', ['continuative'], GENERAL],
  ['simultaneous', 'つつ', 'つつ', 'invariable', ['continuative'], GENERAL],
];

const CLASSICAL_AUXILIARIES: Auxiliary[] = [
  ['negative', 'ず', '-', 'zu', ['irrealis'], GENERAL],
  ['negativeTe', 'で', 'で', 'invariable', ['irrealis'], RARE_CLASSICAL],
  ['negativeConjecture', 'じ', 'じ', 'invariable', ['irrealis'], RARE_CLASSICAL],
  ['negativeConjecture', 'まじ', 'まじ', 'shikuAdjective', TERMINALS, RARE_CLASSICAL],
  ['past', 'き', '-', 'ki', [...CONTINUATIVES, 'irregularPastBase'], CLASSICAL],
  ['recollection', 'けり', 'け', 'classicalRIrregular', CONTINUATIVES, CLASSICAL],
  ['perfective', 'つ', '-', 'tsu', CONTINUATIVES, [6, 3]],
  ['perfective', 'ぬ', '-', 'nu', CONTINUATIVES, CLASSICAL],
  ['resultative', 'たり', 'た', 'classicalRIrregular', ['continuative', 'teBase'], CLASSICAL],
  ['resultative', 'り', '-', 'classicalRIrregular', ['perfectBase'], CLASSICAL],
  ['conjecture', 'む', '-', 'mu', ['irrealis'], CLASSICAL],
  ['presentConjecture', 'らむ', 'ら', 'mu', TERMINALS, RARE_CLASSICAL],
  ['pastConjecture', 'けむ', 'け', 'mu', CONTINUATIVES, RARE_CLASSICAL],
  ['conjecture', 'まし', 'まし ましか', 'invariable', ['irrealis'], RARE_CLASSICAL],
  ['obligation', 'べし', 'べ', 'adjective', [...TERMINALS, 'longVolitionalBase'], GENERAL],
  ['appearance', 'めり', 'め', 'classicalRIrregular', TERMINALS, RARE_CLASSICAL],
  ['desire', 'まほし', 'まほし', 'shikuAdjective', ['irrealis'], RARE_CLASSICAL],
  ['desire', 'ばや', 'ばや', 'invariable', ['irrealis'], RARE_CLASSICAL],
  ['passive', 'る', 'る', 'nidan', ['shortPassiveBase'], CLASSICAL],
  ['passive', 'らる', 'らる', 'nidan', ['longPassiveBase'], CLASSICAL],
  ['causative', 'す', 'す', 'nidan', ['shortPassiveBase'], CLASSICAL],
  ['causative', 'さす', 'さす', 'nidan', ['longPassiveBase'], CLASSICAL],
  ['causative', 'しむ', 'しむ', 'nidan', ['irrealis'], CLASSICAL],
  ['causative', 'しむ', 'しめ', 'ichidan', ['irrealis'], GENERAL],
  ['conditional', 'ば', 'ば', 'invariable', ['irrealis', 'adverbial'], CLASSICAL],
  ['concessive', 'ど', 'ど', 'invariable', ['realis'], GENERAL],
  ['concessive', 'ども', 'ども', 'invariable', ['realis'], GENERAL],
];

export const AUXILIARIES = [...MODERN_AUXILIARIES, ...CLASSICAL_AUXILIARIES];
