import { drawJpeg } from './canvas';

const PHOTO_SIZE = { width: 1260, height: 2240 };
const PAPER_SIZE = { width: 900, height: 1240 };
const MARGIN = 60;
const LINE_WIDTH = PAPER_SIZE.width - 2 * MARGIN;
const PRINT_COLOR = '#33302B';
const PEN_COLOR = '#1D3A8A';

const SURFACE_COLORS = ['#5A5045', '#3D4248', '#6B5237', '#4A4038'];
const PAPER_COLORS = ['#F8F5EA', '#FBF1BC', '#F9E2E2', '#F3F3EF'];
const FIELD_VALUES = {
  SHIPPER: ['Pecos Basin Drilling', 'Llano Energy', 'Salado Resources'],
  FROM: ['Odessa yard', 'Rig 214, Loving Co.', 'Midland pipe yard'],
  'TO (LEASE / WELL)': ['Mentone 12H', 'Salado 7H, Eddy Co.', 'Orla State 3H'],
  'DESCRIPTION OF LOAD': [
    '1 generator house',
    '1 mud pump skid',
    '120 jts drill pipe',
    '1 doghouse',
  ],
  WEIGHT: ['38,200 lb', '44,500 lb', '46,000 lb', '21,700 lb'],
  REMARKS: ['No damage', 'Waited 45 min on crane', '4 chains, 2 straps', 'Set north of pad'],
};

function pickRandom(values: string[]): string {
  return values[Math.floor(Math.random() * values.length)] ?? '';
}

function drawText(
  context: CanvasRenderingContext2D,
  text: string,
  style: { x: number; y: number; font: string; color?: string },
): void {
  context.font = style.font;
  context.fillStyle = style.color ?? PRINT_COLOR;
  context.fillText(text, style.x, style.y);
}

/** Leaves the context's origin at the paper's top left corner. */
function drawPaper(context: CanvasRenderingContext2D): void {
  context.translate(PHOTO_SIZE.width / 2, PHOTO_SIZE.height / 2);
  context.rotate((Math.random() - 0.5) * 0.1);
  context.translate(-PAPER_SIZE.width / 2, -PAPER_SIZE.height / 2);
  context.fillStyle = '#00000040';
  context.fillRect(10, 14, PAPER_SIZE.width, PAPER_SIZE.height);
  context.fillStyle = pickRandom(PAPER_COLORS);
  context.fillRect(0, 0, PAPER_SIZE.width, PAPER_SIZE.height);
}

function drawForm(context: CanvasRenderingContext2D): void {
  const serialNumber = 40000 + Math.floor(Math.random() * 10000);
  drawText(context, 'WAYBILL', { x: MARGIN, y: 115, font: 'bold 64px serif' });
  drawText(context, 'Oilfield hauling · Carrier copy', { x: MARGIN, y: 158, font: '26px serif' });
  drawText(context, `No. ${serialNumber}`, {
    x: 625,
    y: 110,
    font: '40px monospace',
    color: '#B3261E',
  });

  Object.entries(FIELD_VALUES).forEach(([label, values], index) => {
    const top = 195 + index * 128;
    context.strokeStyle = PRINT_COLOR;
    context.lineWidth = 2;
    context.strokeRect(MARGIN, top, LINE_WIDTH, 128);
    drawText(context, label, { x: MARGIN + 16, y: top + 34, font: 'bold 21px sans-serif' });
    drawText(context, pickRandom(values), {
      x: MARGIN + 40 + Math.random() * 50,
      y: top + 98,
      font: 'italic 48px cursive',
      color: PEN_COLOR,
    });
  });

  drawText(context, 'RECEIVED IN GOOD ORDER BY', {
    x: MARGIN,
    y: 1170,
    font: 'bold 21px sans-serif',
  });
  context.fillRect(MARGIN, 1135, LINE_WIDTH, 2);
}

function drawSignature(context: CanvasRenderingContext2D): void {
  context.beginPath();
  context.moveTo(130, 1115);
  for (let x = 170; x < 560; x += 30 + Math.random() * 30) {
    const loopTop = 1080 - Math.random() ** 2 * 120;
    context.bezierCurveTo(x + 30, loopTop, x - 70, loopTop, x, 1105 + Math.random() * 20);
  }
  context.strokeStyle = PEN_COLOR;
  context.lineWidth = 4;
  context.stroke();
}

function drawShade(context: CanvasRenderingContext2D): void {
  context.resetTransform();
  const shade = context.createLinearGradient(
    Math.random() * PHOTO_SIZE.width,
    0,
    PHOTO_SIZE.width / 2,
    PHOTO_SIZE.height,
  );
  shade.addColorStop(0.2, '#00000000');
  shade.addColorStop(1, '#00000055');
  context.fillStyle = shade;
  context.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
}

/** Returns the data URI of a filled-in paper waybill on a truck seat, different on each call. */
export function drawWaybillPhoto(): string {
  return drawJpeg(PHOTO_SIZE, (context) => {
    context.fillStyle = pickRandom(SURFACE_COLORS);
    context.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
    drawPaper(context);
    drawForm(context);
    drawSignature(context);
    drawShade(context);
  });
}
