// All of this is in the web app's first download. Sign-in does not need PagedList, DateField or
// SwitchRow, which bring more libraries, so they are imported from their own files.
export { Arriving } from './Arriving';
export { Avatar } from './Avatar';
export { Banner } from './Banner';
export { Button, IconButton } from './Button';
export { Card, Divider, RowGroup, Section } from './Card';
export { Chip, Pill, PillStrip, Tag } from './Chip';
export { Dialog } from './Dialog';
export { Crashed, EmptyState, Loading } from './EmptyState';
export * from './fields';
export { useGlyphsSettled } from './Glyph';
export { Icon, IconCircle } from './Icon';
export { Input, Labelled, SearchInput } from './Input';
export { Inline, Stack } from './layout';
export { Overlay, OverlayHost } from './Overlay';
export { QueryState } from './QueryState';
export { Fact, Row } from './Row';
export { Screen, useBottomInset } from './Screen';
export { Segments } from './Segments';
export { ChoiceRow, OptionSheet, Select } from './Select';
export { Sheet } from './Sheet';
export { StatTile } from './StatTile';
export { Text } from './Text';
export { Timeline } from './Timeline';
export { Touchable } from './Touchable';
