export * from './app';
export * from './content';
export * from './gestures';
export * from './queries';
export { recordRenders } from './renders';
export { screen } from '@testing-library/react-native';
