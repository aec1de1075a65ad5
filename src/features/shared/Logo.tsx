import { Image } from 'react-native';

const CORNER_RADIUS_RATIO = 0.26;

/** The app icon. */
export function Logo({ size }: { size: number }) {
  const style = { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO };
  return <Image aria-hidden source={require('../../../assets/icon.png')} style={style} />;
}
