/** The form in which a word or auxiliary ends, which decides what may follow it. */
export type BaseForm =
  | 'irrealis'
  /** The irrealis forms that take れる and せる, and those that take られる and させる. */
  | 'shortPassiveBase'
  | 'longPassiveBase'
  /** The base of the modern negative ない. */
  | 'negativeBase'
  /** The bases of う and of よう. */
  | 'shortVolitionalBase'
  | 'longVolitionalBase'
  | 'continuative'
  /** The bases of て and た, and of で and だ. */
  | 'teBase'
  | 'deBase'
  | 'teForm'
  /** An adjective's く form. */
  | 'adverbial'
  /** An adjective's かり form, which only classical auxiliaries follow. */
  | 'auxiliaryContinuative'
  | 'adjectiveStem'
  | 'terminal'
  | 'classicalTerminal'
  | 'classicalAttributive'
  | 'realis'
  /** The e-row form of a godan verb, which takes り and the potential る. */
  | 'perfectBase'
  /** The せ of する and the こ of 来る, which take the し and しか of the classical past. */
  | 'irregularPastBase'
  /** The ん of ません. */
  | 'contractedNegative'
  | 'imperative'
  /** Nothing follows. */
  | 'final';

/**
 * Maps each base form to its endings, separated by spaces. `-` is the empty ending, and `は>わ` is
 * printed は and read わ.
 */
export type Conjugation = Partial<Record<BaseForm, string>>;

function createGodanConjugation(endingsByVowel: string[], euphonicForms: Conjugation): Conjugation {
  const [aEnding, iEnding, uEnding, eEnding, oEnding] = endingsByVowel;
  return {
    irrealis: aEnding,
    shortPassiveBase: aEnding,
    negativeBase: aEnding,
    shortVolitionalBase: `${oEnding} ${aEnding}>${oEnding}`,
    continuative: iEnding,
    terminal: uEnding,
    realis: eEnding,
    perfectBase: eEnding,
    imperative: eEnding,
    ...euphonicForms,
  };
}

const GODAN_R = createGodanConjugation([...'らりるれろ'], { teBase: 'っ' });

const ADJECTIVE: Conjugation = {
  adjectiveStem: '-',
  terminal: 'い',
  classicalAttributive: 'き かる',
  adverbial: 'く う',
  auxiliaryContinuative: 'かり',
  irrealis: 'から',
  shortVolitionalBase: 'かろ から>かろ',
  teBase: 'かっ',
  realis: 'けれ',
  imperative: 'かれ',
};

const CLASSICAL_R_IRREGULAR: Conjugation = {
  irrealis: 'ら',
  auxiliaryContinuative: 'り',
  terminal: 'り る',
  realis: 'れ',
};

export const CONJUGATIONS = {
  godanK: createGodanConjugation([...'かきくけこ'], { teBase: 'い' }),
  godanIku: createGodanConjugation([...'かきくけこ'], { teBase: 'っ い' }),
  godanG: createGodanConjugation([...'がぎぐげご'], { deBase: 'い' }),
  godanS: createGodanConjugation([...'さしすせそ'], { teBase: 'し' }),
  godanT: createGodanConjugation([...'たちつてと'], { teBase: 'っ' }),
  godanN: createGodanConjugation([...'なにぬねの'], {
    deBase: 'ん',
    classicalAttributive: 'ぬる',
    realis: 'ね ぬれ',
  }),
  godanB: createGodanConjugation([...'ばびぶべぼ'], { deBase: 'ん' }),
  godanM: createGodanConjugation([...'まみむめも'], { deBase: 'ん' }),
  godanR: GODAN_R,
  godanAru: { ...GODAN_R, classicalTerminal: 'り' },
  godanHonorific: { ...GODAN_R, continuative: 'り い', imperative: 'れ い' },
  godanW: createGodanConjugation(['わ は>わ', 'い ひ>い', 'う ふ>う', 'え へ>え', 'お'], {
    teBase: 'っ う ふ>う',
    shortVolitionalBase: 'お ほ>お は>お わ>お',
  }),
  ichidan: {
    irrealis: '-',
    longPassiveBase: '-',
    negativeBase: '-',
    longVolitionalBase: '-',
    continuative: '-',
    teBase: '-',
    terminal: 'る',
    realis: 'れ',
    imperative: 'ろ よ',
  },
  /** The u-row stem of a classical bigrade verb: 果つ for 果てる. Its other forms are ichidan. */
  nidan: { classicalTerminal: '-', classicalAttributive: 'る', realis: 'れ' },
  // する and 来る change their stem's vowel, so each stem is a class.
  suruSa: { shortPassiveBase: '-' },
  suruShi: {
    negativeBase: '-',
    longVolitionalBase: '-',
    continuative: '-',
    teBase: '-',
    imperative: 'ろ',
  },
  suruSu: { terminal: 'る', classicalTerminal: '-', realis: 'れ' },
  suruSe: {
    irrealis: '-',
    longPassiveBase: '-',
    perfectBase: '-',
    irregularPastBase: '-',
    imperative: 'よ',
  },
  kuruKo: {
    irrealis: '-',
    longPassiveBase: '-',
    negativeBase: '-',
    longVolitionalBase: '-',
    irregularPastBase: '-',
    imperative: 'い よ',
  },
  kuruKi: { continuative: '-', teBase: '-' },
  kuruKu: { terminal: 'る', realis: 'れ' },
  adjective: { ...ADJECTIVE, classicalTerminal: 'し' },
  /** An adjective whose stem ends in し or じ, which is its classical terminal form. */
  shikuAdjective: { ...ADJECTIVE, classicalTerminal: '-' },
  classicalRIrregular: CLASSICAL_R_IRREGULAR,
  // The remaining classes belong to auxiliaries.
  invariable: { final: '-' },
  teParticle: { teForm: '-' },
  modernPast: { terminal: '-', shortVolitionalBase: 'ろ ら>ろ' },
  masu: {
    terminal: 'す する',
    teBase: 'し',
    irrealis: 'せ',
    shortVolitionalBase: 'しょ せ>しょ',
    realis: 'すれ',
    imperative: 'せ し',
  },
  zu: {
    final: 'ず ずば',
    contractedNegative: 'ん',
    terminal: 'ぬ ざる',
    auxiliaryContinuative: 'ざり',
    irrealis: 'ざら',
    realis: 'ね ざれ',
  },
  ki: { classicalTerminal: 'き', terminal: 'し', realis: 'しか' },
  tsu: {
    auxiliaryContinuative: 'て',
    classicalTerminal: 'つ',
    classicalAttributive: 'つる',
    realis: 'つれ',
  },
  nu: {
    irrealis: 'な',
    auxiliaryContinuative: 'に',
    classicalTerminal: 'ぬ',
    classicalAttributive: 'ぬる',
    realis: 'ぬれ',
  },
  mu: { final: 'む ん', realis: 'め' },
} satisfies Record<string, Conjugation>;

export type ConjugationClass = keyof typeof CONJUGATIONS;
