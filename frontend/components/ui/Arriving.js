import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { motion } from '../../theme';

/** A view that comes in once, in one of the theme's `motion.arrivals`. */
export function Arriving({ by, style, ...props }) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration: motion.ms, useNativeDriver: true }).start();
  }, [progress]);

  const { opacity = 1, offset = 0 } = motion.arrivals[by];
  const between = (...outputRange) => progress.interpolate({ inputRange: [0, 1], outputRange });
  const moving = { opacity: between(opacity, 1), transform: [{ translateY: between(offset, 0) }] };
  return <Animated.View style={[style, moving]} {...props} />;
}
