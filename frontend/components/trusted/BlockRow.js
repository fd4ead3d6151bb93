import { useConfirm } from '../../context/feedback';
import { Row } from '../ui';

const EFFECTS = {
  driver: 'They will not be offered to you again',
  passenger: 'They will not be able to book you again',
};

/** Blocks a `driver` or `passenger` after asking, or lifts the block. */
export function BlockRow({ whom, name, blocked, disabled, onChange }) {
  const confirm = useConfirm();

  async function block() {
    const agreed = await confirm({
      title: `Block ${name}?`,
      message: `${EFFECTS[whom]}, and they are not told. You can undo this under Account.`,
      confirmLabel: 'Block',
      icon: 'account-cancel-outline',
      destructive: true,
    });
    if (agreed) onChange(true);
  }

  return (
    <Row
      icon="account-cancel-outline"
      tone={blocked ? 'neutral' : 'bad'}
      title={`${blocked ? 'Unblock' : 'Block'} this ${whom}`}
      right={null}
      disabled={disabled}
      onPress={blocked ? () => onChange(false) : block}
    />
  );
}
