export const MAX_SCALE = 5;

/** Relative to the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface ZoomTransform extends Point {
  scale: number;
}

/** The centre of the fingers on the screen, and the distance between two of them (0 for one). */
export interface TouchState {
  center: Point;
  distance: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Keeps the image point that was under start.center under current.center, within the viewport. */
export function applyGesture(
  transform: ZoomTransform,
  start: TouchState,
  current: TouchState,
  viewport: Size,
): ZoomTransform {
  const pinchRatio = start.distance > 0 ? current.distance / start.distance : 1;
  const scale = clampValue(transform.scale * pinchRatio, 1, MAX_SCALE);
  if (scale === 1) {
    return IDENTITY_TRANSFORM;
  }

  function calculateOffset(axis: keyof Point, viewportLength: number): number {
    const imagePosition = (start.center[axis] - transform[axis]) / transform.scale;
    const maxOffset = (viewportLength * (scale - 1)) / 2;
    return clampValue(current.center[axis] - imagePosition * scale, -maxOffset, maxOffset);
  }
  return {
    x: calculateOffset('x', viewport.width),
    y: calculateOffset('y', viewport.height),
    scale,
  };
}
