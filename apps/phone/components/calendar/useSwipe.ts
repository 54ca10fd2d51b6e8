import { useMemo, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const FAR_ENOUGH = 60;
const FAST_ENOUGH = 500;
/** The next period comes in from this far to the side. */
const ENTRY = 80;

function createSlider() {
  const offset = new Animated.Value(0);
  let isSwiping = false;
  return {
    slide: { transform: [{ translateX: offset }] },
    /** In a browser, a swipe made with a mouse ends in a click on whatever is under it. */
    unlessSwiping: (action: () => void) => (isSwiping ? undefined : action()),
    moveTo(x: number) {
      isSwiping = true;
      offset.setValue(x);
    },
    settle() {
      setTimeout(() => (isSwiping = false));
      Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
    },
  };
}

/** A sideways swipe that steps to the next or previous period, and the style that follows the finger. */
export function useSwipe(onStep: (steps: 1 | -1) => void) {
  const [{ slide, unlessSwiping, moveTo, settle }] = useState(createSlider);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('calendar-swipe')
        .runOnJS(true)
        .activeOffsetX([-16, 16])
        .failOffsetY([-14, 14])
        .onUpdate(({ translationX }) => moveTo(translationX))
        .onEnd(({ translationX, velocityX }, completed) => {
          if (completed && (Math.abs(translationX) > FAR_ENOUGH || Math.abs(velocityX) > FAST_ENOUGH)) {
            const steps = translationX < 0 ? 1 : -1;
            onStep(steps);
            moveTo(steps * ENTRY);
          }
          settle();
        }),
    [moveTo, settle, onStep],
  );
  return { gesture, slide, unlessSwiping };
}
