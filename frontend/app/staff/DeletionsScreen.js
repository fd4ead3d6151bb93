import { isAdmin } from '@ride/common/accounts.js';
import { daysBetween, spellDate } from '@ride/common/calendar.js';
import { PersonCard } from '../../components/account/PersonCard';
import { Banner, Screen } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useUser } from '../../context/session';
import { useDeletionRequests } from '../../hooks/staff/admin';
import { useOpen } from '../../hooks/screen/navigation';
import { useToday } from '../../hooks/screen/time';
import { accountName } from '../../utils/accounts';
import { spellDaysLeft } from '../../utils/documents';

const URGENT_DAYS = 7;

const EMPTY = {
  icon: 'delete-clock-outline',
  title: 'No open requests',
  hint: 'When someone asks for their account to be deleted, it waits here with its due date.',
};

const WAS_SUSPENDED = { label: 'Was suspended', icon: 'account-lock' };

function dueChip(days) {
  if (days < 0) return { label: 'Overdue', icon: 'alert-circle', tone: 'bad' };
  const tone = days <= URGENT_DAYS ? 'warning' : 'waiting';
  return { label: spellDaysLeft(days), icon: 'clock-outline', tone };
}

export function DeletionsScreen() {
  const open = useOpen();
  const viewer = useUser();
  const today = useToday();
  const requests = useDeletionRequests();
  return (
    <Screen scroll={false}>
      <PagedList
        query={requests}
        empty={EMPTY}
        header={
          isAdmin(viewer) ? undefined : <Banner message="Only an admin can erase an account." />
        }
        renderItem={(account) => (
          <PersonCard
            name={accountName(account)}
            detail={`Due ${spellDate(account.deletionDueDate)}`}
            chips={[
              dueChip(daysBetween(today, account.deletionDueDate)),
              account.suspensionReason && WAS_SUSPENDED,
            ]}
            onPress={() => open('User', { userId: account.id })}
          />
        )}
      />
    </Screen>
  );
}
