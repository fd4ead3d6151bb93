import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { findVehicle } from '@ride/common/wallet.js';
import { View } from 'react-native';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';
import { useWallet } from '../../hooks/wallet/documents';
import { useIdentityState } from '../../hooks/wallet/identity';
import { IDENTITY_STATES, isBeingChecked } from '../../utils/identity';
import { Row } from '../ui';
import { ShortfallRow, UnmetRow } from '../wallet/ShortfallRow';

function UnmetIdentity() {
  const open = useOpen();
  const state = useIdentityState();
  return (
    <UnmetRow
      title="Identity"
      subtitle={IDENTITY_STATES[state].label}
      waiting={isBeingChecked(state)}
      onPress={() => open('Identity')}
    />
  );
}

function UnmetVehicle({ offer: { barredBy } }) {
  const open = useOpen();
  const canWrite = useCanWrite();
  return (
    <UnmetRow
      title="Vehicle"
      subtitle={barredBy ? `You cannot use those of ${barredBy.fleetName}` : 'Not added yet'}
      onPress={canWrite ? () => open('AddVehicle') : undefined}
    />
  );
}

function UnmetDocument({ type, offer }) {
  const { wallet } = useWallet();
  const vehicle = findVehicle(wallet, offer.cover.vehicleId);
  return <ShortfallRow wallet={wallet} vehicle={vehicle} type={type} />;
}

const ITEMS = {
  identity: { title: 'Identity', done: 'Approved', Unmet: UnmetIdentity },
  vehicle: { title: 'Vehicle', done: 'Added', Unmet: UnmetVehicle },
};

const documentItem = (type) => ({
  title: DOCUMENT_TYPES[type].label,
  done: 'Valid',
  Unmet: UnmetDocument,
});

/** What going online needs. Each unmet row leads to where it is put right. */
export const Checklist = ({ offer }) => (
  <View>
    {offer.checklist.map(({ item, met }) => {
      const { title, done, Unmet } = ITEMS[item] ?? documentItem(item);
      return met ? (
        <Row key={item} icon="check" tone="good" title={title} subtitle={done} />
      ) : (
        <Unmet key={item} type={item} offer={offer} />
      );
    })}
  </View>
);
