import { MAX_SIGNATURE_POINT_COUNT } from '../../services/api/generated/rules';
import { buildSignaturePath, extendStroke, findSignatureProblems } from '../../utils/signatures';
import signatureCases from '../fixtures/signatureCases.json';

describe('findSignatureProblems', () => {
  it.each(signatureCases)('$name', ({ expectedProblems, ...signature }) => {
    expect(findSignatureProblems(signature)).toEqual(expectedProblems);
  });
});

describe('extendStroke', () => {
  it('adds no point for a finger that has not moved', () => {
    const strokes = [[{ x: 5, y: 5 }]];

    expect(extendStroke(strokes, { x: 5, y: 5 })).toEqual(strokes);
  });

  it('adds no point past the limit of the server', () => {
    const stroke = Array.from({ length: MAX_SIGNATURE_POINT_COUNT }, (_, x) => ({ x, y: 0 }));

    expect(extendStroke([stroke], { x: 0, y: 9 })[0]).toHaveLength(MAX_SIGNATURE_POINT_COUNT);
  });
});

describe('buildSignaturePath', () => {
  it('lifts the pen between strokes and draws a single point as a dot', () => {
    expect(buildSignaturePath([[{ x: 1, y: 2 }], [{ x: 8, y: 9 }]])).toBe(
      'M1 2 Q1 2 1 2 M8 9 Q8 9 8 9',
    );
  });
});
