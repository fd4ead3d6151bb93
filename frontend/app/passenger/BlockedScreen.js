import { BlockedList } from '../../components/trusted/BlockedList';

export const BlockedScreen = () => (
  <BlockedList
    role="passenger"
    hint="A driver whom you block is never offered to you. You can block one from their profile or after a low rating."
  />
);
