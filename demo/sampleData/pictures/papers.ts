import {
  createPicture,
  drawCircle,
  drawLine,
  drawRectangle,
  drawRing,
  drawShadow,
  drawShape,
  drawText,
  INK,
  repeatAround,
  repeatShape,
  transformShapes,
} from './svg';

const DESK_COLORS = ['#c79b68', '#7d5430'];
const NAVY = '#1b365d';
const PEN_BLUE = '#1d4ed8';
const SIGNATURE = drawLine('M0 0c18-52 34-40 18-8s26-36 30-12 18-14 28-4 22-6 44-8', PEN_BLUE, 3);

function drawSheet(title: string, holderName: string, mark: string): string {
  return createPicture(
    DESK_COLORS,
    transformShapes(
      'rotate(-2) scale(0.92)',
      drawShadow(drawRectangle(-205, -268, 410, 530, '#000', 4)),
      drawRectangle(-205, -268, 410, 530, '#fffefa', 4),
      drawRectangle(-205, -268, 410, 84, NAVY, 4),
      drawText(0, -217, 24, '#fff', title),
      drawText(0, -146, 13, '#8a93a1', 'SAMPLE DOCUMENT'),
      drawText(0, -110, 25, INK, holderName),
      repeatShape(8, (index) =>
        drawLine(`M-160 ${index * 24 - 66}h${320 - (index % 4) * (index % 3) * 26}`, '#d3d8df', 7),
      ),
      transformShapes('translate(-150 205)', SIGNATURE),
      drawLine('M-160 216h150', '#8a93a1', 1.5),
      transformShapes('translate(112 186) rotate(-12)', mark),
    ),
  );
}

function drawStamp(text: string): string {
  return drawRing(52, PEN_BLUE, 3) + drawRing(45, PEN_BLUE, 1) + drawText(0, 5, 14, PEN_BLUE, text);
}

export function drawCertificate(holderName: string): string {
  const seal =
    repeatAround(18, drawCircle(0, 40, 9, '#d9a93f')) +
    drawCircle(0, 0, 40, '#d9a93f') +
    drawRing(31, '#fff3cf', 2) +
    drawLine('M-14 0-4 11 15-11', '#fff3cf', 6);
  return drawSheet('CERTIFICATE', holderName, seal);
}

export function drawMedicalCertificate(holderName: string): string {
  return drawSheet('CERTIFICATE OF FITNESS', holderName, drawStamp('CLINIC'));
}

export function drawAgreement(holderName: string): string {
  return drawSheet('LEARNER AGREEMENT', holderName, drawStamp('SIGNED'));
}

export function drawIdentityCard(holderName: string): string {
  return createPicture(
    DESK_COLORS,
    transformShapes(
      'rotate(3)',
      drawShadow(drawRectangle(-300, -190, 600, 380, '#000', 26)),
      drawRectangle(-300, -190, 600, 380, '#e9f3ea', 26),
      repeatShape(8, (index) =>
        drawLine(`M-296 ${index * 30 - 70}q148-44 296 0t296 0`, '#d0e5d4', 2),
      ),
      drawText(0, -132, 28, '#14603f', 'SAMPLE IDENTITY CARD'),
      drawRectangle(-262, -92, 170, 220, '#c4d2dd', 12),
      drawCircle(-177, -12, 44, '#6b7c90'),
      drawShape('M-250 128C-250 20-104 20-104 128Z', '#6b7c90'),
      drawText(100, -58, 25, INK, holderName),
      repeatShape(3, (index) =>
        drawLine(`M-56 ${index * 32 - 16}h${300 - index * 70}`, '#9fb5a6', 10),
      ),
      transformShapes('translate(-50 128)', SIGNATURE),
      transformShapes('translate(206 104) rotate(-16)', drawStamp('CERTIFIED')),
    ),
  );
}
