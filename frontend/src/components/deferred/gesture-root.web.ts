// In a browser each deferred part brings its own root, so that the library loads with them.
export { View as GestureRoot } from 'react-native';
