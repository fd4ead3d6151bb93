// CSS does this off the main thread.
import { StyleSheet, View } from 'react-native';
import { motion } from '../../theme';

export const Arriving = ({ by, style, ...props }) => (
  <View style={[style, styles[by]]} {...props} />
);

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(motion.arrivals).map(([name, { opacity = 1, offset = 0 }]) => [
      name,
      {
        animationDuration: `${motion.ms}ms`,
        animationKeyframes: { from: { opacity, transform: `translateY(${offset}px)` } },
      },
    ]),
  ),
);
