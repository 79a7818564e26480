import {
  createPicture,
  drawCircle,
  drawLine,
  drawRectangle,
  drawShadow,
  drawShape,
  drawText,
  INK,
  ORANGE,
  RED,
  repeatShape,
  STEEL,
  transformShapes,
} from './svg';

function drawGaugeTick(index: number): string {
  const angle = index * 9 - 135;
  const label = transformShapes(
    `translate(0 -124) rotate(${-angle})`,
    drawText(0, 10, 28, INK, String(index)),
  );
  const tick =
    index % 5 === 0 ? drawLine('M0-178V-154', INK, 5) + label : drawLine('M0-178V-166', INK, 2);
  return transformShapes(`rotate(${angle})`, tick);
}

export function drawGauge(): string {
  return createPicture(
    ['#3f6b70', '#14242b'],
    transformShapes(
      'translate(0 -22)',
      drawLine('M0 260Q0 330 160 330', '#0d1118', 40),
      drawRectangle(-36, 205, 72, 62, '#c9983f', 6),
      drawShadow(drawCircle(0, 0, 222, '#000')),
      drawCircle(0, 0, 220, STEEL),
      drawCircle(0, 0, 198, INK),
      drawCircle(0, 0, 192, '#fbfaf5'),
      drawLine('M0-172A172 172 0 0 1 172 0', '#7ed3a8', 13),
      drawLine('M172 0A172 172 0 0 1 122 122', '#f08a80', 13),
      repeatShape(31, drawGaugeTick),
      drawText(0, 118, 30, '#5b6472', 'bar'),
      transformShapes('rotate(64)', drawShape('M-10 40 0-166 10 40Z', RED)),
      drawCircle(0, 0, 21, INK),
      drawCircle(0, 0, 8, STEEL),
    ),
  );
}

function drawSocket(index: number): string {
  return transformShapes(
    `translate(${index * 88 - 20} ${190 - index * 26}) scale(${0.8 + index * 0.1})`,
    drawShadow(drawCircle(-4, -8, 36, '#000')),
    drawCircle(0, 0, 36, STEEL),
    drawShape('M-24 0-12-21H12L24 0 12 21H-12Z', INK),
  );
}

export function drawWrench(): string {
  return createPicture(
    ['#c9483a', '#5e1712'],
    repeatShape(20, (index) => drawLine(`M${index * 42 - 400}-300V300`, '#7c221a', 2)),
    transformShapes(
      'translate(0 -40) rotate(-20)',
      drawShadow(drawRectangle(-345, -36, 690, 72, '#000', 36)),
      drawRectangle(-270, -21, 420, 42, STEEL, 10),
      drawCircle(-288, 0, 60, STEEL),
      drawCircle(-288, 0, 40, '#465265'),
      drawRectangle(-305, -17, 34, 34, STEEL, 4),
      drawRectangle(-30, -36, 190, 72, '#2b3443', 14),
      drawRectangle(-12, -22, 150, 44, '#c9dcc0', 6),
      drawText(63, 11, 30, INK, '115 Nm'),
      drawRectangle(156, -34, 190, 68, '#0d1118', 24),
      drawRectangle(156, -37, 20, 74, ORANGE, 5),
      repeatShape(8, (index) => drawLine(`M${index * 18 + 196}-22V22`, '#3c4a5e', 6)),
    ),
    repeatShape(4, drawSocket),
  );
}

export function drawMicrometer(): string {
  const framePath = 'M-270-60V10C-270 190-10 190-10 10V-60';
  return createPicture(
    ['#b9c4d2', '#56647a'],
    drawShadow(drawLine(framePath, '#000', 70) + drawRectangle(0, -100, 340, 80, '#000', 12)),
    drawRectangle(-204, -300, 84, 330, '#465265', 6),
    repeatShape(7, (index) => drawRectangle(-178, index * 46 - 290, 32, 30, INK, 4)),
    drawRectangle(-250, -76, 46, 32, STEEL, 3),
    drawRectangle(-120, -76, 110, 32, STEEL, 3),
    drawLine(framePath, '#1b365d', 70),
    drawText(-140, 153, 24, '#fff', '25-50 mm'),
    drawRectangle(22, -88, 130, 56, STEEL, 4),
    drawLine('M30-60H150', INK, 2),
    repeatShape(10, (index) => drawLine(`M${index * 12 + 34}-60v${index % 2 ? 13 : -16}`, INK, 2)),
    drawRectangle(146, -102, 146, 84, STEEL, 12),
    repeatShape(7, (index) => drawLine(`M150 ${index * 11 - 93}h22`, INK, 2)),
    repeatShape(9, (index) => drawLine(`M${index * 8 + 214}-97v74`, '#657184', 3)),
    drawRectangle(292, -82, 52, 44, INK, 8),
    drawCircle(-10, -56, 15, ORANGE),
  );
}
