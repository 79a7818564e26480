import {
  Animated,
  Dimensions,
  PanResponder,
  type GestureResponderEvent,
  type PanResponderGestureState,
} from 'react-native';
import { Observable } from '@/services/common/Observable';
import {
  applyGesture,
  IDENTITY_TRANSFORM,
  type Point,
  type TouchState,
  type ZoomTransform,
} from './zoomTransform';

const TOGGLED_SCALE = 2.5;
const DOUBLE_TAP_INTERVAL_MS = 300;
const MAX_TAP_DISTANCE = 10;
const MIN_SWIPE_DISTANCE = 60;

function readTouchState({ nativeEvent }: GestureResponderEvent): TouchState {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  const { width, height } = Dimensions.get('window');
  return {
    center: {
      x: (first.pageX + second.pageX - width) / 2,
      y: (first.pageY + second.pageY - height) / 2,
    },
    distance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Pinch, drag, double-tap and swipe on a view that fills the window. Its value is true while zoomed. */
export class ZoomGesture extends Observable<boolean> {
  private readonly offset = new Animated.ValueXY();
  private readonly scale = new Animated.Value(1);
  private transform = IDENTITY_TRANSFORM;
  private previousTouch: { state: TouchState; count: number } | null = null;
  private hasPinched = false;
  private lastTapTime = -Infinity;

  readonly style = { transform: [...this.offset.getTranslateTransform(), { scale: this.scale }] };

  readonly handlers = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderGrant: () => {
      this.previousTouch = null;
      this.hasPinched = false;
    },
    onPanResponderMove: (event) => this.handleMove(event),
    onPanResponderRelease: (event, gestureState) => this.handleRelease(event, gestureState),
  }).panHandlers;

  /** onSwipe receives 1 for a swipe to the left and -1 for a swipe to the right. */
  constructor(private readonly onSwipe: (step: number) => void) {
    super(false);
  }

  toggleZoom(center: Point = { x: 0, y: 0 }): void {
    if (this.getValue()) {
      this.resetZoom();
    } else {
      this.moveImage({ center, distance: 1 }, { center, distance: TOGGLED_SCALE });
    }
  }

  resetZoom(): void {
    this.setTransform(IDENTITY_TRANSFORM);
  }

  private handleMove(event: GestureResponderEvent): void {
    const touch = { state: readTouchState(event), count: event.nativeEvent.touches.length };
    // The centre jumps when a finger is added or lifted, which must not move the image.
    if (this.previousTouch?.count === touch.count) {
      this.moveImage(this.previousTouch.state, touch.state);
    }
    this.previousTouch = touch;
    this.hasPinched ||= touch.count > 1;
  }

  private handleRelease(event: GestureResponderEvent, { dx, dy }: PanResponderGestureState): void {
    if (this.hasPinched) {
      return;
    }
    if (Math.hypot(dx, dy) <= MAX_TAP_DISTANCE) {
      this.handleTap(event);
    } else if (!this.getValue() && Math.abs(dx) >= MIN_SWIPE_DISTANCE) {
      this.onSwipe(-Math.sign(dx));
    }
  }

  private handleTap(event: GestureResponderEvent): void {
    const { timestamp } = event.nativeEvent;
    const isDoubleTap = timestamp - this.lastTapTime <= DOUBLE_TAP_INTERVAL_MS;
    this.lastTapTime = isDoubleTap ? -Infinity : timestamp;
    if (isDoubleTap) {
      this.toggleZoom(readTouchState(event).center);
    }
  }

  private moveImage(start: TouchState, current: TouchState): void {
    this.setTransform(applyGesture(this.transform, start, current, Dimensions.get('window')));
  }

  private setTransform(transform: ZoomTransform): void {
    this.transform = transform;
    this.offset.setValue({ x: transform.x, y: transform.y });
    this.scale.setValue(transform.scale);
    this.setValue(transform.scale > 1);
  }
}
