// The parts that need Reanimated, Gesture Handler or Tamagui, a third of all the script.
export { OpenSheet } from './open-sheet';
export { SwipeArea } from './swipe-area';
export { Toasts } from './toasts';
