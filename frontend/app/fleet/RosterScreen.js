import { COMPLIANCE_STATES } from '@ride/common/compliance.js';
import { MINUTE_MS } from '@ride/common/limits.js';
import { useState } from 'react';
import { ListControls } from '../../components/account/ListControls';
import { InviteSheet } from '../../components/fleet/InviteSheet';
import { MemberSheet } from '../../components/fleet/MemberSheet';
import { RosterCard } from '../../components/fleet/RosterCard';
import { WithFleet } from '../../components/fleet/WithFleet';
import { Button, IconButton, OptionSheet, Pill, Screen } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useRoster } from '../../hooks/fleets/fleets';
import { useOpen } from '../../hooks/screen/navigation';
import { useNow } from '../../hooks/screen/time';
import { useCanWrite } from '../../hooks/server/api';
import { COMPLIANCE_LOOKS } from '../../utils/fleets';

const STATES = [
  { value: undefined, label: 'Everyone', icon: 'account-group' },
  ...COMPLIANCE_STATES.map((value) => ({ value, ...COMPLIANCE_LOOKS[value] })),
];

const NO_MATCH = {
  icon: 'account-search-outline',
  title: 'No drivers match',
  hint: 'Try fewer letters or another state.',
};

function Roster({ fleet, navigation, route }) {
  const compliance = COMPLIANCE_STATES.find((state) => state === route.params?.compliance);
  const open = useOpen();
  const canWrite = useCanWrite();
  const now = useNow(MINUTE_MS);
  const [filtering, setFiltering] = useState(false);
  const [typed, setTyped] = useState('');
  const [openId, setOpenId] = useState();
  const roster = useRoster(fleet.id, typed, compliance);
  const opened = roster.items.find(({ id }) => id === openId);
  const filterBy = (state) => navigation.setParams({ compliance: state });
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
          disabled={!canWrite}
          onPress={() => open('InviteDriver')}
        />
      }
    >
      <ListControls
        search={{ label: 'Search the roster', value: typed, onChange: setTyped, maxLength: 100 }}
        button={
          <IconButton
            icon="filter-variant"
            variant={compliance ? 'primary' : 'floating'}
            label="Filter by state"
            onPress={() => setFiltering(true)}
          />
        }
      >
        {compliance && (
          <Pill
            selected
            icon="close"
            label={COMPLIANCE_LOOKS[compliance].label}
            onPress={filterBy}
          />
        )}
      </ListControls>
      <OptionSheet
        title="Filter by state"
        options={STATES}
        value={compliance}
        onChange={filterBy}
        visible={filtering}
        onClose={() => setFiltering(false)}
      />
      <PagedList
        query={roster}
        empty={typed || compliance ? NO_MATCH : nobody}
        renderItem={(row) => <RosterCard row={row} now={now} onPress={() => setOpenId(row.id)} />}
      />
      {opened &&
        (opened.status === 'invited' ? (
          <InviteSheet invite={opened} fleet={fleet} now={now} onClose={close} />
        ) : (
          <MemberSheet member={opened} now={now} onClose={close} />
        ))}
    </Screen>
  );
}

export const RosterScreen = (props) => <WithFleet screen={Roster} {...props} />;
