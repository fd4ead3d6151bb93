import { View } from 'react-native';
import { useUser } from '../../context/session';
import { useWallet } from '../../hooks/wallet/documents';
import { useOpen } from '../../hooks/screen/navigation';
import { DOCUMENT_STATES } from '../../utils/documents';
import { IDENTITY_STATES } from '../../utils/identity';
import { Row } from '../ui';

const IN_HAND = ['needs_photos', 'pending', 'upcoming'];

function documentStep(type, title, wallet) {
  const latest = wallet.find(
    (document) => document.type === type && document.status !== 'archived',
  );
  const state = DOCUMENT_STATES[latest?.state];
  return {
    title,
    done: 'Valid',
    state: state ? state.label : 'Not added yet',
    waiting: ['pending', 'upcoming'].includes(latest?.state),
    screen: IN_HAND.includes(latest?.state)
      ? ['Document', { documentId: latest.id }]
      : ['AddDocument', { type }],
  };
}

/** What going online needs. Each unmet row leads to where it is put right. */
export function Checklist({ checklist }) {
  const open = useOpen();
  const { verificationStatus } = useUser();
  const { wallet } = useWallet();
  const steps = {
    identity: {
      title: 'Identity',
      done: 'Approved',
      state: IDENTITY_STATES[verificationStatus].label,
      waiting: ['pending', 'in_review'].includes(verificationStatus),
      screen: ['Identity'],
    },
    licence: documentStep('licence', 'Licence', wallet),
    insurance: documentStep('insurance', 'Insurance', wallet),
    vehicle: { title: 'Vehicle', done: 'Added', state: 'Not added yet', screen: ['AddVehicle'] },
  };

  return (
    <View>
      {checklist.map(({ item, met }) => {
        const { title, done, state, waiting, screen } = steps[item];
        if (met) return <Row key={item} icon="check" tone="good" title={title} subtitle={done} />;
        return (
          <Row
            key={item}
            icon={waiting ? 'timer-sand' : 'plus'}
            tone={waiting ? 'waiting' : 'neutral'}
            title={title}
            subtitle={state}
            onPress={() => open(...screen)}
          />
        );
      })}
    </View>
  );
}
