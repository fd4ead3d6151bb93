import { AUDIT_ACTIONS } from '@ride/common/accounts.js';
import { ACTION_LOOKS } from './audit';

test('the audit log can show every action that the server records', () => {
  expect(Object.keys(ACTION_LOOKS).sort()).toEqual([...AUDIT_ACTIONS].sort());
});
