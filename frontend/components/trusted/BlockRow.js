import { useConfirm } from '../../context/feedback';
import { useCurrentRide } from '../../hooks/rides/rides';
import { Row } from '../ui';

const EFFECTS = {
  driver: 'They will not be offered to you again',
  passenger: 'They will not be able to book you again',
};

/** Blocks a `driver` or `passenger` after asking, or lifts the block. */
export function BlockRow({ whom, person, trusted, blocked, disabled, onChange }) {
  const confirm = useConfirm();
  const isRidingWith = useCurrentRide()?.[whom].id === person.id;

  async function block() {
    const effects = [
      `${EFFECTS[whom]}, and they are not told.`,
      trusted && 'They leave your trusted drivers.',
      isRidingWith && 'Your ride with them goes on until it is ended or cancelled.',
      'You can unblock them under Account.',
    ];
    const agreed = await confirm({
      title: `Block ${person.displayName}?`,
      message: effects.filter(Boolean).join(' '),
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
