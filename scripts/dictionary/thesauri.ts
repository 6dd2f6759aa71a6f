import { readFileSync } from 'node:fs';
import path from 'node:path';
import { modernizeKanji } from '../../src/lib/japanese/oldKanji';
import { getOrCreate } from './collections';

/** Words that mean the same, from Japanese WordNet or Sudachi. */
export interface SynonymGroup {
  words: string[];
  /** Empty for a group from Sudachi. */
  englishWords: string[];
  broaderGroups: SynonymGroup[];
}

const WORDNET_FILES = { n: 'data.noun', v: 'data.verb', a: 'data.adj', r: 'data.adv' };

function readLines(filePath: string): string[] {
  return readFileSync(filePath, 'utf8').split('\n');
}

function createGroup(): SynonymGroup {
  return { words: [], englishWords: [], broaderGroups: [] };
}

/** Reads only the words and the hypernym links of each synset, and none of its sentences. */
export function readWordNetGroups(corporaDirectory: string): SynonymGroup[] {
  const groups = new Map<string, SynonymGroup>();
  const getGroup = (synsetId: string) => getOrCreate(groups, synsetId, createGroup);
  for (const line of readLines(path.join(corporaDirectory, 'omw-1.4/jpn/wn-data-jpn.tab'))) {
    const [synsetId, type, word] = line.split('\t');
    if (type === 'jpn:lemma') {
      getGroup(synsetId).words.push(modernizeKanji(word.split('+')[0]));
    }
  }
  for (const [type, fileName] of Object.entries(WORDNET_FILES)) {
    for (const line of readLines(path.join(corporaDirectory, 'wordnet', fileName)).filter(text =>
      /^\d/.test(text),
    )) {
      const [data] = line.split(' | ');
      const [offset, , , wordCount, ...fields] = data.split(' ');
      const group = getGroup(`${offset}-${type}`);
      group.englishWords = fields
        .slice(0, parseInt(wordCount, 16) * 2)
        .filter((_, index) => index % 2 === 0)
        .map(word =>
          word
            .replace(/\(\w+\)$/, '')
            .replaceAll('_', ' ')
            .toLowerCase(),
        );
      group.broaderGroups = [...data.matchAll(/ @i? (\d{8}) ([nv])/g)].map(
        ([, target, targetType]) => getGroup(`${target}-${targetType}`),
      );
    }
  }
  return [...groups.values()].filter(group => group.words.length > 0);
}

interface SudachiGroup {
  items: { midashi: string; hyoukiYure: string; gokeiSyubetsu: string }[];
}

export function readSudachiGroups(filePath: string): SynonymGroup[] {
  const groups: SudachiGroup[] = JSON.parse(readFileSync(filePath, 'utf8'));
  return groups.map(({ items }) => ({
    ...createGroup(),
    words: items
      .filter(item => item.hyoukiYure !== '間違い表記' && item.gokeiSyubetsu !== '間違い')
      .map(item => modernizeKanji(item.midashi)),
  }));
}
