import { DRIVER_MODES, isAdmin } from '@ride/common/accounts.js';
import { Masthead } from '../../components/account/Masthead';
import { ChipLine } from '../../components/account/PersonCard';
import { AccountActions } from '../../components/admin/AccountActions';
import { MoveContactButton } from '../../components/admin/MoveContactButton';
import { AccountFacts, AccountNotices } from '../../components/admin/AccountFacts';
import { DrivingRecord } from '../../components/admin/DrivingRecord';
import { HeldRecords } from '../../components/admin/HeldRecords';
import { roleChipOf } from '../../components/admin/UserCard';
import { Card, QueryState, Row, RowGroup, Screen } from '../../components/ui';
import { useUser } from '../../context/session';
import { useAccount } from '../../hooks/staff/admin';
import { useOpen } from '../../hooks/screen/navigation';
import { accountName, accountStateOf } from '../../utils/accounts';

const drives = ({ modes, ridesCompleted }) =>
  ridesCompleted > 0 || modes.some((mode) => DRIVER_MODES.includes(mode));

const Heading = ({ account }) => (
  <Card>
    <Masthead icon={!account.displayName && 'account-outline'} title={accountName(account)}>
      <ChipLine chips={[accountStateOf(account), roleChipOf(account)]} />
    </Masthead>
  </Card>
);

export function UserScreen({ route }) {
  const { userId } = route.params;
  const viewer = useUser();
  const open = useOpen();
  const query = useAccount(userId);
  const canAct = isAdmin(viewer) && query.data && !query.data.erasedAt;
  return (
    <Screen footer={canAct && <AccountActions account={query.data} />}>
      <QueryState query={query}>
        {(account) => (
          <>
            <Heading account={account} />
            <AccountNotices account={account} />
            <AccountFacts account={account} />
            {canAct && <MoveContactButton account={account} />}
            <HeldRecords userId={userId} />
            <RowGroup>
              <Row
                icon="flag-outline"
                title="Reports on their rides"
                onPress={() => open('UserReports', { userId })}
              />
              {isAdmin(viewer) && (
                <Row
                  icon="history"
                  title="Their rides"
                  subtitle="Opening them goes in the audit log."
                  onPress={() => open('UserRides', { userId })}
                />
              )}
            </RowGroup>
            {drives(account) && <DrivingRecord account={account} own={account.id === viewer.id} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
