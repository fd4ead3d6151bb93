import { isEmail } from '@ride/common/contact.js';
import { useToast } from '../../context/feedback';
import { useConfig } from '../../hooks/server/config';
import { dial, writeEmail } from '../../services/otherApps/handoff';
import { formatContact } from '../../utils/contact';
import { Row, RowGroup } from '../ui';

/** Opens the mail app or the dialler. Draws nothing if the service names no support contact. */
export function SupportRow({ outlined }) {
  const { supportContact } = useConfig();
  const toast = useToast();
  if (!supportContact) return null;

  const shown = formatContact(supportContact);
  async function reach() {
    const opened = await (isEmail(supportContact) ? writeEmail : dial)(supportContact);
    if (!opened) toast.show({ tone: 'warning', title: 'No app can open this', body: shown });
  }

  return (
    <RowGroup outlined={outlined}>
      <Row icon="lifebuoy" title="Contact support" subtitle={shown} onPress={reach} />
    </RowGroup>
  );
}
