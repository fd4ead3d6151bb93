import { isActive } from '@ride/common/accounts.js';
import { COMPLIANCE_STATES } from '@ride/common/compliance.js';
import { useState } from 'react';
import { ListControls } from '../../components/account/ListControls';
import { InviteSheet } from '../../components/fleet/InviteSheet';
import { MemberSheet } from '../../components/fleet/MemberSheet';
import { RosterCard } from '../../components/fleet/RosterCard';
import { WithFleet } from '../../components/fleet/WithFleet';
import { Button, PagedList, Pill, Screen } from '../../components/ui';
import { useUser } from '../../context/session';
import { useRoster } from '../../hooks/fleets';
import { COMPLIANCE_LOOKS } from '../../utils/fleets';

const NO_MATCH = {
  icon: 'account-search-outline',
  title: 'No drivers match',
  hint: 'Try fewer letters or another state.',
};

function Roster({ fleet, navigation, route }) {
  const compliance = route.params?.compliance;
  const user = useUser();
  const [typed, setTyped] = useState('');
  const [openId, setOpenId] = useState();
  const roster = useRoster(fleet.id, typed, compliance);
  const opened = roster.items.find(({ id }) => id === openId);
  const close = () => setOpenId(undefined);

  const nobody = {
    icon: 'account-group-outline',
    title: 'No drivers yet',
    hint: `Invite a driver to ${fleet.name} by e-mail or phone.`,
  };

  return (
    <Screen
      scroll={false}
      footer={
        <Button
          icon="account-plus-outline"
          label="Invite a driver"
          disabled={!isActive(user)}
          onPress={() => navigation.navigate('InviteDriver')}
        />
      }
    >
      <ListControls
        search={{ label: 'Search the roster', value: typed, onChange: setTyped, maxLength: 100 }}
      >
        {[undefined, ...COMPLIANCE_STATES].map((state) => (
          <Pill
            key={state ?? 'all'}
            label={COMPLIANCE_LOOKS[state]?.label ?? 'All'}
            selected={state === compliance}
            onPress={() => navigation.setParams({ compliance: state })}
          />
        ))}
      </ListControls>
      <PagedList
        query={roster}
        empty={typed || compliance ? NO_MATCH : nobody}
        renderItem={(row) => <RosterCard row={row} onPress={() => setOpenId(row.id)} />}
      />
      {opened &&
        (opened.status === 'invited' ? (
          <InviteSheet invite={opened} fleet={fleet} onClose={close} />
        ) : (
          <MemberSheet member={opened} onClose={close} />
        ))}
    </Screen>
  );
}

export const RosterScreen = (props) => <WithFleet screen={Roster} {...props} />;
