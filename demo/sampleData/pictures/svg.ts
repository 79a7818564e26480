export const INK = '#1b2230';
export const ORANGE = '#ff8a37';
export const RED = '#d63a2f';
export const STEEL = 'url(#steel)';

function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x1="0" y1="0" x2="0.7" y2="1">${stops.join('')}</linearGradient>`;
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawRing(radius: number, color: string, width: number): string {
  return `<circle r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Centres text on x. text must not contain markup characters. */
export function drawText(x: number, y: number, size: number, fill: string, text: string): string {
  return `<text x="${x}" y="${y}" font-family="sans-serif" font-size="${size}" font-weight="bold" text-anchor="middle" fill="${fill}">${text}</text>`;
}

export function transformShapes(transform: string, ...shapes: string[]): string {
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

export function repeatShape(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Repeats shape at equal angles around the origin. */
export function repeatAround(count: number, shape: string): string {
  return repeatShape(count, (index) => transformShapes(`rotate(${(360 * index) / count})`, shape));
}

export function drawShadow(silhouette: string): string {
  return `<g transform="translate(10 16)" opacity="0.3">${silhouette}</g>`;
}

/** Returns a 4:3 picture of 800 by 600 units with the origin at its centre. */
export function createPicture(backgroundColors: string[], ...shapes: string[]): string {
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 800 600"><defs>',
    defineGradient('background', backgroundColors),
    defineGradient('steel', ['#f4f7fa', '#aab4c1', '#e3e9ef', '#7f8b9b']),
    '</defs>',
    drawRectangle(0, 0, 800, 600, 'url(#background)'),
    transformShapes('translate(400 300)', ...shapes),
    '</svg>',
  ].join('');
}
