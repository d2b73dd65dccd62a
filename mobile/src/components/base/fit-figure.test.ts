import { emsOf, fitFigure } from './fit-figure';

const FULL = '₩999,999,999,999,999';
const shorten = () => '₩999T';

test('a figure that fits is left alone', () => {
  expect(fitFigure('₩12,000', shorten, 21, 130)).toEqual({ text: '₩12,000', fontSize: 21 });
});

test('a long figure shrinks before it takes its short form', () => {
  expect(fitFigure(FULL, shorten, 38, 324)).toEqual({ text: FULL, fontSize: 26 });
  expect(fitFigure(FULL, shorten, 21, 130)).toEqual({ text: '₩999T', fontSize: 21 });
});

test('with no short form it shrinks as far as it must', () => {
  const { text, fontSize } = fitFigure(FULL, undefined, 21, 100);
  expect(text).toBe(FULL);
  expect(emsOf(text) * fontSize).toBeLessThanOrEqual(100);
});
