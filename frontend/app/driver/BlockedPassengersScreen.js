import { BlockedList } from '../../components/trusted/BlockedList';

export const BlockedPassengersScreen = () => (
  <BlockedList
    role="driver"
    hint="A passenger whom you block can never book you, and is not told. To block one, open their ride or request under Rides."
  />
);
