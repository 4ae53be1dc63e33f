// A browser's gestures need no root, and importing one would bring the library into the first load.
export { View as GestureRoot } from 'react-native';
