import { namePaper } from '#common/compliance.js';
import { bestCover, coverIn, findDrivable } from '#common/wallet.js';
import { notifyAll } from '../notices/notifications.js';

const [OWN, MISSING] = ['own', 'missing'];

/**
 * What each required type rests on, in the car that a member has chosen or else their best: their
 * own paper, nothing, or the fleet's paper, which is given as the id of that car.
 */
export function coverSourcesOf(wallet, chosenId) {
  const chosen = findDrivable(wallet, chosenId);
  const { runs, vehicle } = chosen ? coverIn(wallet, chosen) : bestCover(wallet);
  const sourceOf = (paper) => (paper.ownerId === wallet.holderId ? OWN : vehicle.id);
  return Object.fromEntries(
    Object.entries(runs).map(([type, [paper]]) => [type, paper ? sourceOf(paper) : MISSING]),
  );
}

function changeIn(wallet, type, before, now) {
  const paper = namePaper({ type, ofFleet: true });
  const gained = before === MISSING && findDrivable(wallet, now);
  if (gained) {
    return {
      car: gained,
      subject: 'A fleet’s document now covers you',
      title: `${paper} now covers you in ${gained.plate}`,
      body: `${gained.fleetName} holds this document. Ask them if you have a question about it.`,
    };
  }
  const lost = now === MISSING && findDrivable(wallet, before);
  if (!lost || !coverIn(wallet, lost).missing.includes(type)) return null;
  return {
    car: lost,
    subject: 'A fleet’s document no longer covers you',
    title: `${paper} no longer covers you in ${lost.plate}`,
    body: `You cannot take rides in that car until it is renewed. Ask ${lost.fleetName}, who hold it.`,
  };
}

/** Tells members when a fleet's paper that they rely on has stopped or started covering them. */
export function tellMembersOfCover(unit, verdicts) {
  const notices = verdicts.flatMap(({ driver, wallet, member, sources }) => {
    if (!member.earlierSources || !sources || unit.user?.id === driver.id) return [];
    return Object.entries(sources).flatMap(([type, now]) => {
      const change = changeIn(wallet, type, member.earlierSources[type], now);
      if (!change) return [];
      const { car, ...words } = change;
      return {
        ...words,
        kind: 'fleet_cover',
        userId: driver.id,
        aboutUserId: car.ownerId,
        paper: { type },
      };
    });
  });
  return notifyAll(unit, notices);
}
