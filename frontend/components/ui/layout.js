import { View } from 'react-native';
import { space } from '../../theme';

/** Children one under another. `align` is flexbox's, and `grow` takes the room that is left. */
export function Stack({ gap = space.md, align, grow, style, ...props }) {
  return <View style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]} {...props} />;
}

/** Children side by side. `align` and `justify` are flexbox's, and `wrap` allows more lines. */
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
