import { View } from 'react-native';
import { space } from '../../theme';

/** Children one under another. */
export function Stack({ gap = space.md, align, grow, style, ...props }) {
  return <View style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]} {...props} />;
}

/** Children side by side. */
export function Inline({ gap = space.sm, align = 'center', justify, wrap, grow, style, ...props }) {
  const flow = {
    flexDirection: 'row',
    columnGap: gap,
    rowGap: gap,
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View style={[flow, wrap && { flexWrap: 'wrap' }, grow && { flex: 1 }, style]} {...props} />
  );
}
