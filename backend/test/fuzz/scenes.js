import { REASON } from '../support/people.js';

/**
 * By route, what a request needs in order to succeed, where the world's first records and
 * plausible values will not do. Each gives any of the `caller`, the path's `ids` and `values`,
 * and a `refusal` if the handler itself is bound to give one.
 */
export function scenesIn({ roles, trip, stageRide }, service, people) {
  const { operator, reviewer, rider } = roles;

  const onRide = (status, role, values) => async () => {
    const [id, passenger, driver] = await stageRide(status);
    return { caller: { passenger, driver }[role], ids: [id], values };
  };

  /** For a change that can be made only once, or that would spoil the world for other routes. */
  const withNewcomer = (prepare) => async () => {
    const caller = await people.passenger();
    return { caller, ...(await prepare?.(caller)) };
  };
  const onOwn = (make, rest) =>
    withNewcomer(async (one) => ({ ids: [(await make(one)).id], ...rest }));
  const waitingDocument = (owner) => people.addDocument(owner, { outcome: null });
  const draftDocument = (owner) =>
    owner.post('/documents', {
      type: 'other',
      issuer: 'Sample',
      number: '1234',
      issueDate: service.dateIn(0),
    });
  const withExpiry = { values: { expiryDate: service.dateIn(1) } };

  const onPerson = (prepare, values) =>
    withNewcomer(async (person) => {
      await prepare?.(person);
      return { caller: roles.admin, ids: [person.id], values };
    });

  const onMember = (prepare) =>
    withNewcomer(async (member) => {
      await people.join(operator, member);
      await prepare?.(`/fleets/${operator.fleet.id}/members/${member.id}`);
      return { caller: operator, ids: [operator.fleet.id, member.id] };
    });

  const asInvitee = withNewcomer(async (person) => {
    const { inviteCode } = await people.invite(operator, person);
    return { values: { inviteCode } };
  });

  async function onReport() {
    const [id, passenger] = await stageRide('completed');
    const report = await passenger.post(`/rides/${id}/reports`, { kind: 'fare', text: REASON });
    return { caller: reviewer, ids: [report.id] };
  }

  return {
    'post /auth/code': withNewcomer(({ contact }) => ({ values: { contact } })),
    'post /auth/verify': withNewcomer(async ({ contact }) => {
      await people.stranger.post('/auth/code', { contact });
      return { values: { contact, code: service.lastCodeFor(contact) } };
    }),
    'post /auth/sign-out': withNewcomer(),
    'post /me/deletion-request': withNewcomer(),
    'post /verifications': withNewcomer(),
    'post /vehicles': withNewcomer(),
    'get /tiles/:z/:x/:y.png': () => ({ refusal: 'No such tile.' }),
    'post /saved-places': withNewcomer(),
    'patch /saved-places/:id': () => ({ values: { label: 'Work' } }),
    'patch /vehicles/:id': onOwn(people.addVehicle),
    'delete /vehicles/:id': onOwn(people.addVehicle),
    'put /vehicles/:id/set-offline': async () => ({
      caller: roles.admin,
      ids: [(await people.driver({ location: trip.pickup })).vehicle.id],
    }),

    'post /documents': withNewcomer(() => withExpiry),
    'put /documents/:id': onOwn(draftDocument, withExpiry),
    'post /documents/:id/files': onOwn(waitingDocument),
    'put /documents/:id/archive': onOwn(waitingDocument, { values: { confirm: true } }),
    'put /reviews/:id/decide': onOwn(waitingDocument, { caller: reviewer }),
    'put /reviews/:id/revoke': onOwn(people.addDocument, { caller: reviewer }),

    'post /rides': withNewcomer(async () => {
      const [, , driver] = await stageRide('requested');
      return { values: await people.bookingFor(driver, trip) };
    }),
    'put /rides/:id/accept': onRide('requested', 'driver'),
    'put /rides/:id/decline': onRide('requested', 'driver'),
    'put /rides/:id/arrive': onRide('accepted', 'driver'),
    'put /rides/:id/start': onRide('arrived', 'driver'),
    'put /rides/:id/complete': onRide('in_progress', 'driver'),
    'put /rides/:id/cancel': onRide('accepted', 'passenger'),
    'post /rides/:id/messages': onRide('accepted', 'passenger'),
    'post /rides/:id/rating': onRide('completed', 'passenger'),
    'post /rides/:id/reports': onRide('accepted', 'passenger'),
    'get /rides/:id/portrait': async () => {
      const [id, caller, driver] = await stageRide('accepted');
      await driver.put('/me/portrait', { show: true });
      return { caller, ids: [id] };
    },
    'post /rides/:id/follow-link': onRide('accepted', 'passenger'),
    'delete /rides/:id/follow-link': onRide('accepted', 'passenger'),
    'get /followed-ride': async () => {
      const [id, passenger] = await stageRide('accepted');
      return { values: { token: (await passenger.post(`/rides/${id}/follow-link`)).token } };
    },
    'put /reports/:id/close': onReport,

    'post /fleets': async () => ({ caller: operator }),
    'delete /fleets/:id/invites/:inviteId': async () => ({
      ids: [operator.fleet.id, (await people.invite(operator, rider)).id],
    }),
    'get /fleet-invites/preview': asInvitee,
    'post /fleet-invites/accept': asInvitee,
    'put /fleets/:id/members/:driverId/suspend': onMember(),
    'put /fleets/:id/members/:driverId/remove': onMember(),
    'put /fleets/:id/members/:driverId/reinstate': onMember((member) =>
      operator.put(`${member}/suspend`, { reason: REASON }),
    ),
    'delete /me/fleets/:id': withNewcomer(
      async (member) => void (await people.join(operator, member)),
    ),

    'put /users/:id/role': onPerson(null, { staffRole: 'reviewer' }),
    'put /users/:id/contact': withNewcomer(({ id }) => ({
      caller: roles.admin,
      ids: [id],
      values: { contact: `${id}@example.org` },
    })),
    'put /users/:id/suspend': onPerson(),
    'put /users/:id/reinstate': onPerson(people.suspend),
    'put /users/:id/erase': onPerson((person) => person.post('/me/deletion-request')),
  };
}
