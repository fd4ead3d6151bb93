import { AUDIT_ACTIONS } from '@ride/common/accounts.js';
import { useState } from 'react';
import { ListControls } from '../../components/account/ListControls';
import { AuditCard } from '../../components/admin/AuditCard';
import { PersonPicker } from '../../components/admin/PersonPicker';
import { OptionSheet, Pill, Screen } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useAuditEntries } from '../../hooks/staff/admin';
import { accountName } from '../../utils/accounts';
import { ACTION_LOOKS } from '../../utils/audit';

const FILTERS = {
  actor: { title: 'Actor', describe: accountName },
  target: { title: 'Target', describe: accountName },
  action: { title: 'Action', describe: (action) => ACTION_LOOKS[action].label },
};

const ACTIONS = [
  { value: undefined, label: 'Any action', icon: 'asterisk' },
  ...AUDIT_ACTIONS.map((value) => ({ value, ...ACTION_LOOKS[value] })),
];

export function AuditScreen() {
  const [chosen, setChosen] = useState({});
  const [choosing, setChoosing] = useState();
  const entries = useAuditEntries({
    actorId: chosen.actor?.id,
    // A person as the target includes their identity, documents, files and invites.
    subjectId: chosen.target?.id,
    action: chosen.action,
  });

  const picker = choosing && {
    title: FILTERS[choosing].title,
    value: chosen[choosing],
    onChange: (value) => setChosen({ ...chosen, [choosing]: value }),
    onClose: () => setChoosing(undefined),
  };

  return (
    <Screen scroll={false}>
      <ListControls>
        {Object.entries(FILTERS).map(([name, { title, describe }]) => (
          <Pill
            key={name}
            label={chosen[name] ? `${title}: ${describe(chosen[name])}` : title}
            selected={Boolean(chosen[name])}
            menu
            onPress={() => setChoosing(name)}
          />
        ))}
      </ListControls>
      <PagedList
        query={entries}
        empty={{
          icon: 'text-box-search-outline',
          title: 'No entries match',
          hint: 'Try another actor, target or action.',
          action: { label: 'Clear filters', onPress: () => setChosen({}) },
        }}
        renderItem={(entry) => <AuditCard entry={entry} />}
      />
      {choosing === 'action' ? (
        <OptionSheet visible options={ACTIONS} {...picker} />
      ) : (
        picker && <PersonPicker {...picker} />
      )}
    </Screen>
  );
}
