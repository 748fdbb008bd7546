/** Fictional subjects for the preview's camera, scanner and gallery. */

type Context = CanvasRenderingContext2D;

const PAGE_WIDTH = 1680;
const PAGE_HEIGHT = 2376;
const PHOTO_WIDTH = 1800;
const PHOTO_HEIGHT = 2400;

const PRESCRIPTIONS = [
  [
    'Faire pratiquer par IDE, à domicile,',
    'dimanches et jours fériés compris :',
    '– Glycémie capillaire matin et soir',
    '– Insuline glargine 18 UI le soir',
    'Pendant 3 mois.',
  ],
  [
    'Pansement d’ulcère, jambe gauche,',
    'tous les 2 jours jusqu’à cicatrisation :',
    '– Nettoyage au sérum physiologique',
    '– Hydrocellulaire 10 × 10 cm',
    '– Bande de contention',
  ],
];

export function createCanvas(width: number, height: number): Context {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  return canvas.getContext('2d') as Context;
}

function drawLines(context: Context, lines: string[], left: number, top: number, gap: number) {
  lines.forEach((line, index) => context.fillText(line, left, top + index * gap));
}

export function drawPrescription(sampleIndex: number): HTMLCanvasElement {
  const context = createCanvas(PAGE_WIDTH, PAGE_HEIGHT);
  const paper = context.createLinearGradient(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  paper.addColorStop(0.5, '#FAF8F2');
  paper.addColorStop(1, '#C4C1B9');
  context.fillStyle = paper;
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);

  context.fillStyle = '#222428';
  context.font = 'bold 68px serif';
  context.fillText('Dr Exemple', 150, 230);
  context.fillText('ORDONNANCE', 590, 700);
  context.font = '46px serif';
  drawLines(context, ['Médecine générale', '1 rue du Spécimen, 44000 Nantes'], 150, 310, 64);
  context.fillRect(150, 450, PAGE_WIDTH - 300, 4);

  context.fillStyle = '#4C6BBF';
  context.font = 'italic 72px serif';
  drawLines(context, PRESCRIPTIONS[sampleIndex % PRESCRIPTIONS.length] ?? [], 170, 920, 140);

  context.translate(900, 1900);
  context.rotate(-0.12);
  context.fillStyle = context.strokeStyle = '#6D62B8';
  context.lineWidth = 8;
  context.strokeRect(0, 0, 600, 240);
  context.font = 'bold 58px sans-serif';
  drawLines(context, ['Dr EXEMPLE', 'SPÉCIMEN'], 110, 100, 84);
  return context.canvas;
}

export function drawPrescriptionOnTable(sampleIndex: number): HTMLCanvasElement {
  const context = createCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
  context.fillStyle = '#6B4F39';
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  context.drawImage(drawPrescription(sampleIndex), 180, 180, 1440, 2040);
  return context.canvas;
}

/** A sore on a limb beside a ruler, a little smaller in each successive sample. */
export function drawWound(sampleIndex: number): HTMLCanvasElement {
  const context = createCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
  context.fillStyle = '#9CC3D5';
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);

  const skin = context.createLinearGradient(200, 0, 1600, 0);
  ['#B9856A', '#E6B99C', '#EBC3A8', '#B27E64'].forEach((color, index) =>
    skin.addColorStop(index / 3, color),
  );
  context.fillStyle = skin;
  context.fill(new Path2D('M230 0 Q120 900 420 2400 H1380 Q1680 900 1570 0 Z'));

  const radius = 380 * 0.75 ** (sampleIndex % 4);
  const sore = context.createRadialGradient(900, 1100, 0, 900, 1100, radius);
  sore.addColorStop(0, '#A8453F');
  sore.addColorStop(0.45, '#C4605A');
  sore.addColorStop(0.55, '#DE9686');
  sore.addColorStop(1, '#DE968600');
  context.fillStyle = sore;
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);

  context.fillStyle = '#FFFFFF';
  context.fillRect(460, 1600, 880, 150);
  context.fillStyle = '#222428';
  for (let tick = 0; tick <= 20; tick += 1) {
    context.fillRect(498 + tick * 40, 1600, 5, tick % 2 === 0 ? 80 : 45);
  }
  return context.canvas;
}
