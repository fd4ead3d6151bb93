import { isActive } from '@ride/common/accounts.js';
import { useUser } from '../../context/session';
import { useOpen } from '../../hooks/screen/navigation';
import { useIdentityState } from '../../hooks/wallet/identity';
import { isBeingChecked } from '../../utils/identity';
import { Banner } from '../ui';

/** Leads a driver to Identity until theirs is approved. */
export function IdentityNotice() {
  const open = useOpen();
  const user = useUser();
  const state = useIdentityState();
  if (state === 'approved' || !isActive(user)) return null;
  return (
    <Banner
      icon="card-account-details-outline"
      title={isBeingChecked(state) ? 'Your identity is being checked' : 'Verify your identity'}
      message="You need its approval to go online."
      onPress={() => open('Identity')}
    />
  );
}
