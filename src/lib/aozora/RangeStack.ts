import { assertWithinLimit } from '../document/limits';
import type { AnnotationStyle, ParagraphStyle } from '../document/types';
import type { Attribute } from './parseAttributes';

export interface OpenRange {
  attributes: Attribute[];
  isBlock: boolean;
  start: number;
  rowBreakOffset?: number;
}

function hasKey(range: OpenRange, key: string): boolean {
  return range.attributes.some(attribute => attribute.key === key);
}

/** Only these ranges can contain another of their own kind; the others replace it. */
const NESTING_KEYS = ['larger', 'smaller', 'box'];

/** Returns the range's character styles. A boxed block is a paragraph style instead. */
export function getRangeStyles({ attributes, isBlock, rowBreakOffset }: OpenRange) {
  // In 地付き、地より２字アキ the later attribute refines the earlier one.
  const stylesByKey = new Map<string, AnnotationStyle>();
  for (const { key, style } of attributes) {
    if (style?.kind === 'inlineNote' && rowBreakOffset !== undefined) {
      stylesByKey.set(key, { ...style, rowBreakOffset });
    } else if (style && !(isBlock && style.kind === 'box')) {
      stylesByKey.set(key, style);
    }
  }
  return [...stylesByKey.values()];
}

/** The ranges whose start marker has been read and whose end marker has not, outermost first. */
export class RangeStack {
  ranges: OpenRange[] = [];

  /** Returns the ranges that the new one replaces. */
  openRange(range: OpenRange): OpenRange[] {
    const key = hasKey(range, 'indent') ? 'indent' : range.attributes[0].key;
    const replacedRanges = this.removeRanges(
      other => other.isBlock === range.isBlock && hasKey(other, key) && !NESTING_KEYS.includes(key),
    );
    this.ranges.push(range);
    assertWithinLimit('nestingDepth', this.ranges.length);
    return replacedRanges;
  }

  /** Removes and returns the innermost range for each key. */
  closeRanges(keys: string[]): OpenRange[] {
    const closedRanges = keys.map(key => this.findRange(key));
    return this.removeRanges(range => closedRanges.includes(range));
  }

  closeLineRanges(): OpenRange[] {
    return this.removeRanges(range => !range.isBlock);
  }

  findRange(key: string): OpenRange | undefined {
    return this.ranges.filter(range => hasKey(range, key)).pop();
  }

  findBlock(key: string): OpenRange | undefined {
    return this.ranges.find(range => range.isBlock && hasKey(range, key));
  }

  /** Merges the paragraph styles of the block ranges, or of the others. */
  getLayout(isBlock: boolean): ParagraphStyle {
    const layout: ParagraphStyle = {};
    for (const range of this.ranges) {
      if (range.isBlock === isBlock) {
        range.attributes.forEach(attribute => Object.assign(layout, attribute.layout));
      }
    }
    return layout;
  }

  private removeRanges(isRemoved: (range: OpenRange) => boolean): OpenRange[] {
    const removedRanges = this.ranges.filter(isRemoved);
    this.ranges = this.ranges.filter(range => !isRemoved(range));
    return removedRanges;
  }
}
