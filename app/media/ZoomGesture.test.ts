import { Dimensions, PanResponder } from 'react-native';
import { ZoomGesture } from './ZoomGesture';

const onSwipe = jest.fn();
let gesture, responder;

beforeEach(() => {
  onSwipe.mockClear();
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 400, height: 800 });
  const createResponder = jest.spyOn(PanResponder, 'create');
  gesture = new ZoomGesture(onSwipe);
  [responder] = createResponder.mock.lastCall;
});

/** Each frame lists the pageX of every finger, on the horizontal centre line of the window. */
function performGesture(frames, timestamp = 0) {
  const createTouch = (pageX) => ({ pageX, pageY: 400 });
  responder.onPanResponderGrant();
  frames.forEach((frame) =>
    responder.onPanResponderMove({ nativeEvent: { touches: frame.map(createTouch) } }),
  );
  const [lastX] = frames.at(-1);
  responder.onPanResponderRelease(
    { nativeEvent: { ...createTouch(lastX), touches: [], timestamp } },
    { dx: lastX - frames[0][0], dy: 0 },
  );
}

function getTransform() {
  return Object.assign({}, ...JSON.parse(JSON.stringify(gesture.style.transform)));
}

it('zooms around the point between the fingers', () => {
  performGesture([
    [280, 320],
    [260, 340],
  ]);
  expect(getTransform()).toEqual({ translateX: -100, translateY: 0, scale: 2 });
});

it.each([
  [
    5,
    [
      [199, 201],
      [0, 400],
    ],
  ],
  [
    1,
    [
      [0, 400],
      [199, 201],
    ],
  ],
])('limits the scale to %s', (expectedScale, frames) => {
  performGesture(frames);
  expect(getTransform().scale).toBe(expectedScale);
});

it('does not move the image when one finger is lifted', () => {
  performGesture([[180, 220], [160, 240], [160]]);
  expect(getTransform().translateX).toBe(0);
});

it('drags a zoomed image up to its edge without changing the photo', () => {
  gesture.toggleZoom();
  performGesture([[0], [400]]);
  expect(getTransform().translateX).toBe(300);
  expect(onSwipe).not.toHaveBeenCalled();
});

it('reports a swipe to the left as the next photo', () => {
  performGesture([[300], [100]]);
  expect(onSwipe).toHaveBeenCalledWith(1);
});

it.each([
  [2.5, 200],
  [1, 600],
])('has scale %s after two taps %s ms apart', (expectedScale, intervalMs) => {
  performGesture([[200]], 0);
  performGesture([[200]], intervalMs);
  expect(getTransform().scale).toBe(expectedScale);
});
