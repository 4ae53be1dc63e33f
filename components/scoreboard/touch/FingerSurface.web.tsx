// A browser tells each button of its own fingers.
export { View as FingerSurface } from 'react-native';
