import type { SignaturePoint } from '../services/api/generated';
import {
  MAX_SIGNATURE_POINT_COUNT,
  MIN_SIGNATURE_POINT_COUNT,
  MIN_SIGNATURE_STROKE_COUNT,
  MIN_SIGNATURE_WIDTH_RATIO,
} from '../services/api/generated/rules';

export type Stroke = SignaturePoint[];

export type SignatureProblem =
  'too_few_strokes' | 'too_few_points' | 'too_narrow' | 'missing_signer_name';

interface Signature {
  signerName: string;
  strokes: readonly Stroke[];
  padWidth: number;
}

interface BoundingBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getBoundingBox(strokes: readonly Stroke[]): BoundingBox {
  const points = strokes.flat();
  if (points.length === 0) {
    return { left: 0, top: 0, width: 0, height: 0 };
  }
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}

function countPoints(strokes: readonly Stroke[]): number {
  return strokes.reduce((count, stroke) => count + stroke.length, 0);
}

/** The server applies the same rule. An empty result means that the signature is valid. */
export function findSignatureProblems({
  signerName,
  strokes,
  padWidth,
}: Signature): SignatureProblem[] {
  const problems: SignatureProblem[] = [];
  if (strokes.filter((stroke) => stroke.length > 0).length < MIN_SIGNATURE_STROKE_COUNT) {
    problems.push('too_few_strokes');
  }
  if (countPoints(strokes) < MIN_SIGNATURE_POINT_COUNT) {
    problems.push('too_few_points');
  }
  if (getBoundingBox(strokes).width < padWidth * MIN_SIGNATURE_WIDTH_RATIO) {
    problems.push('too_narrow');
  }
  if (signerName.trim() === '') {
    problems.push('missing_signer_name');
  }
  return problems;
}

/** Like `extendStroke`, ignores a point past the server's limit. */
export function startStroke(strokes: Stroke[], point: SignaturePoint): Stroke[] {
  return countPoints(strokes) < MAX_SIGNATURE_POINT_COUNT ? [...strokes, [point]] : strokes;
}

/** Ignores a repeat of the previous point, so that a resting finger adds nothing. */
export function extendStroke(strokes: Stroke[], point: SignaturePoint): Stroke[] {
  const stroke = strokes.at(-1) ?? [];
  const isRepeat = stroke.at(-1)?.x === point.x && stroke.at(-1)?.y === point.y;
  if (isRepeat || countPoints(strokes) >= MAX_SIGNATURE_POINT_COUNT) {
    return strokes;
  }
  return [...strokes.slice(0, -1), [...stroke, point]];
}

/** Returns SVG path data that curves through the midpoints of each stroke's segments. */
export function buildSignaturePath(strokes: readonly Stroke[]): string {
  return strokes
    .flatMap((stroke) =>
      stroke.map(({ x, y }, index) => {
        const next = stroke[index + 1] ?? { x, y };
        const curve = `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
        return index === 0 ? `M${x} ${y} ${curve}` : curve;
      }),
    )
    .join(' ');
}
