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
  ORANGE,
  RED,
  repeatAround,
  repeatShape,
  STEEL,
  transformShapes,
} from './svg';

export function drawBrakeDisc(): string {
  const drillHoles = repeatShape(3, (index) => drawCircle(146 + 26 * index, 14 * index, 6, INK));
  const caliperPath = 'M78-196A211 211 0 0 1 209-28';
  return createPicture(
    ['#566783', '#1d2736'],
    drawShadow(drawCircle(0, 0, 228, '#000')),
    drawCircle(0, 0, 226, '#5d6878'),
    drawCircle(0, 0, 219, STEEL),
    repeatShape(7, (index) => drawRing(130 + 13 * index, '#98a3b2', 0.8)),
    repeatAround(12, drillHoles),
    drawCircle(0, 0, 118, '#2b3443'),
    drawCircle(0, 0, 102, '#465265'),
    repeatAround(5, drawCircle(0, -70, 16, STEEL) + drawCircle(0, -70, 8, '#5d6878')),
    drawCircle(0, 0, 38, STEEL),
    drawCircle(0, 0, 27, INK),
    drawShadow(drawLine(caliperPath, '#000', 104)),
    drawLine(caliperPath, '#a52a22', 104),
    drawLine(caliperPath, RED, 84),
    drawLine('M122-181A218 218 0 0 1 205-74', '#7c1f19', 20),
    drawCircle(78, -196, 13, STEEL),
    drawCircle(209, -28, 13, STEEL),
  );
}

function drawBrakePad(liningColor: string): string {
  const platePath = 'M-215-30Q0-135 215-30L250-22V22L205 28 180 85Q0 30-180 85L-205 28-250 22V-22Z';
  return [
    drawShadow(drawShape(platePath, '#000')),
    drawShape(platePath, '#1b365d'),
    drawShape('M-188-22Q0-112 188-22L164 60Q0 12-164 60Z', liningColor),
    repeatShape(36, (index) =>
      drawCircle(-150 + ((index * 83) % 300), -30 + ((index * index * 7) % 58), 2.2, '#d9b779'),
    ),
    drawLine('M0-64V33', '#1b365d', 9),
    drawCircle(-226, 0, 10, STEEL),
    drawCircle(226, 0, 10, STEEL),
  ].join('');
}

export function drawBrakePads(): string {
  return createPicture(
    ['#d9a86c', '#96622f'],
    repeatShape(5, (index) => drawLine(`M-400 ${index * 130 - 270}H400`, '#8a5a2b', 3)),
    transformShapes('translate(-30 -105) rotate(-6)', drawBrakePad('#8b919b')),
    transformShapes('translate(35 115) rotate(5)', drawBrakePad('#555b66')),
  );
}

export function drawClutch(): string {
  const spring =
    drawRectangle(-34, -112, 68, 40, INK, 14) +
    repeatShape(6, (index) => drawLine(`M${index * 10 - 27}-106l5 28`, ORANGE, 5));
  return createPicture(
    ['#4a6b72', '#17272d'],
    drawShadow(drawCircle(0, 0, 238, '#000')),
    drawCircle(0, 0, 236, '#6f5644'),
    drawRing(194, '#82684f', 56),
    repeatAround(18, drawLine('M0-156V-233', '#3b2d23', 4) + drawCircle(34, -191, 7, '#e0b46a')),
    drawCircle(0, 0, 152, INK),
    drawCircle(0, 0, 140, STEEL),
    repeatAround(6, spring + drawCircle(62, -107, 7, '#5d6878')),
    drawCircle(0, 0, 52, '#5d6878'),
    drawCircle(0, 0, 27, INK),
    repeatAround(12, drawRectangle(-4, -36, 8, 12, INK)),
  );
}

function drawPulley(x: number, y: number, radius: number): string {
  return transformShapes(
    `translate(${x} ${y})`,
    drawCircle(0, 0, radius + 8, '#0d1118'),
    drawCircle(0, 0, radius, STEEL),
    repeatAround(6, drawCircle(0, radius * 0.6, radius * 0.14, '#465265')),
    drawCircle(0, 0, radius * 0.24, INK),
  );
}

export function drawEngine(): string {
  const drawCylinder = (index: number): string =>
    transformShapes(
      `translate(${index * 82 - 50} 0)`,
      drawLine('M0-60V0Q0 44 36 48', '#7a4a2b', 34),
      drawLine('M-4-58V0Q-4 36 24 42', '#b97a48', 10),
      drawRectangle(-27, -86, 54, 30, STEEL, 6),
    );
  return createPicture(
    ['#647187', '#202938'],
    drawShadow(drawRectangle(-250, -185, 520, 375, '#000', 30)),
    drawShape('M-190 170H230L200 232H-150Z', INK),
    drawRectangle(-250, -110, 520, 290, '#3c4a5e', 20),
    repeatShape(7, (index) => drawLine(`M${index * 48 - 55} 100V155`, '#2b3443', 10)),
    drawRectangle(150, -216, 58, 34, '#f5c542', 8),
    drawRectangle(-232, -190, 484, 86, ORANGE, 26),
    drawText(10, -133, 38, '#7a3408', 'TURBO DIESEL'),
    drawRectangle(-256, -112, 532, 16, STEEL, 6),
    repeatShape(4, drawCylinder),
    drawLine('M-14 52H290Q330 52 330 100V300', '#7a4a2b', 42),
    drawLine('M-214-62-322 34M-304 100-206 176M-116 116-140-36', '#0d1118', 11),
    drawPulley(-182, -30, 40),
    drawPulley(-288, 62, 36),
    drawPulley(-178, 122, 57),
  );
}

export function drawBattery(): string {
  return createPicture(
    ['#8fa1b8', '#39465a'],
    drawShadow(drawRectangle(-320, -70, 400, 270, '#000', 18)),
    drawRectangle(-272, -108, 44, 44, STEEL, 6),
    drawRectangle(-12, -108, 44, 44, STEEL, 6),
    drawRectangle(-310, -40, 380, 240, INK, 16),
    drawRectangle(-322, -74, 404, 52, '#2f3a4c', 10),
    drawRectangle(-280, 14, 320, 146, '#1d4ed8', 10),
    drawText(-120, 88, 58, '#fff', '12 V'),
    drawText(-120, 132, 24, '#bfd3ff', '100 Ah  760 CCA'),
    drawShadow(drawRectangle(135, -150, 200, 350, '#000', 28)),
    drawRectangle(135, -150, 200, 350, '#f5c542', 28),
    drawRectangle(150, -134, 170, 318, '#2b3443', 18),
    drawRectangle(164, -116, 142, 76, '#c9dcc0', 8),
    drawText(235, -62, 44, INK, '12.64'),
    transformShapes(
      'translate(235 45)',
      repeatAround(12, drawCircle(0, 60, 3.5, '#e3e9ef')),
      drawCircle(0, 0, 46, '#0d1118'),
      drawLine('M20 26-22-28', '#e3e9ef', 9),
    ),
    drawLine('M200 152C60 290 150-250 10-112', '#0d1118', 9),
    drawLine('M270 152C470 200 400-260 60-235S-250-200-250-112', RED, 9),
    drawCircle(-250, -108, 15, RED),
    drawCircle(10, -108, 15, '#0d1118'),
  );
}

export function drawRadiator(): string {
  return createPicture(
    ['#4d7ea8', '#16283f'],
    drawLine('M-400-215Q-310-225-265-140M400 225Q310 235 265 150', '#0d1118', 46),
    drawShadow(drawRectangle(-280, -190, 560, 390, '#000', 22)),
    drawRectangle(-245, -180, 490, 370, STEEL),
    repeatShape(30, (index) => drawLine(`M-240 ${index * 12 - 169}H240`, '#657184', 4)),
    drawRectangle(-284, -194, 54, 398, INK, 18),
    drawRectangle(230, -194, 54, 398, INK, 18),
    drawRectangle(224, -222, 66, 26, '#f5c542', 9),
    drawCircle(0, 0, 160, '#2b3443'),
    repeatAround(7, drawShape('M-14-34Q-62-92-34-142Q22-152 56-130Q22-92 18-32Z', ORANGE)),
    drawRing(162, '#0d1118', 16),
    drawPulley(0, 0, 40),
  );
}
