import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger: (min: number, max: number) => number;
  drawBoolean: (truePercent: number) => boolean;
  drawItem: <Item>(items: readonly Item[]) => Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    drawInteger: (min, max) => uniformInt(generator, min, max),
    drawBoolean: (truePercent) => uniformInt(generator, 1, 100) <= truePercent,
    drawItem(items) {
      const item = items[uniformInt(generator, 0, items.length - 1)];
      if (item === undefined) {
        throw new Error('items is empty');
      }
      return item;
    },
  };
}
