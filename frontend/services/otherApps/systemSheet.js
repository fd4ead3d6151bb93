let openCount = 0;

/** On iOS the camera, the photo picker and the share sheet cover an app that stays active. */
export const isCoveredBySystem = () => openCount > 0;

/** Takes the promise of one of those, and notes that it is open until that settles. */
export function whileSystemShows(showing) {
  openCount++;
  return showing.finally(() => openCount--);
}
