import { loadBundledModel } from '../../../../scripts/shared/nodeInferenceRuntime';
import { scoreWordFits } from '../../../../src/lib/ai/model/scoreWordFits';
import { createUse } from './createUse';

test.each([
  ['冷たい[飲料]をコップで一杯飲んだ。', '麦酒', '汽車'],
  ['停車場で[列車]に乗って東京へ向かった。', '汽車', '麦酒'],
  ['鳥が空を高く[翔けて]いる。', '飛ぶ', '食べる'],
])('in %s, %s fits better than %s', async (markedText, betterText, worseText) => {
  const substitutes = [{ text: betterText }, { text: worseText }];
  const [better, worse] = await scoreWordFits(
    await loadBundledModel(),
    createUse(markedText),
    substitutes,
  );

  expect(better).toBeGreaterThan(worse ?? Infinity);
});

test('judges an unknown word only if it has glosses', async () => {
  const substitutes = [{ text: 'ぬぺぬぺ' }, { text: 'ぬぺぬぺ', glosses: ['rain'] }];
  const fits = await scoreWordFits(
    await loadBundledModel(),
    createUse('[雪]が降る。'),
    substitutes,
  );

  expect(fits).toEqual([null, expect.any(Number)]);
});

test('answers an empty list', async () => {
  expect(await scoreWordFits(await loadBundledModel(), createUse('[雪]'), [])).toEqual([]);
});
