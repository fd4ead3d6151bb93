import { space } from '../../theme';
import { Avatar, IconCircle, Inline, Stack, Text } from '../ui';

const DISC_SIZE = 56;

/** What a page is about: its `title` and any details, beside an `icon` or else the title's initials. */
export const Masthead = ({ icon, title, children }) => (
  <Inline gap={space.card}>
    {icon ? <IconCircle name={icon} size={DISC_SIZE} /> : <Avatar name={title} size={DISC_SIZE} />}
    <Stack grow gap={2}>
      <Text variant="header" heading>
        {title}
      </Text>
      {children}
    </Stack>
  </Inline>
);
