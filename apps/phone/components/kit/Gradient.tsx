import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { mainGradient } from '@/theme/palette';

/** Fills its parent, which clips it with `overflow-hidden`. */
export function Gradient() {
  return <LinearGradient colors={mainGradient} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />;
}
