// The token is in the address's fragment and then in a header, so no server or proxy logs it.
const REFRESH_MS = 5000;
const MINUTE_MS = 60_000;
const HEADLINES = {
  accepted: 'The driver is going to the pickup',
  arrived: 'The ride has not started yet',
  in_progress: 'The ride is under way',
};

const element = (id) => document.getElementById(id);
// The map and its marks, once there is a ride to show.
let map, car, mapWasMoved;

function fill(texts) {
  for (const [id, text] of Object.entries(texts)) element(id).textContent = text;
}

function showOnly(status, hint) {
  fill({ status, hint, driver: '', car: '', plate: '', dropoff: '' });
  element('map').hidden = element('facts').hidden = true;
}

const mark = (point, name, fillColor) =>
  L.circleMarker(point, { radius: 9, color: '#fff', fillColor, fillOpacity: 1 })
    .bindTooltip(name, { permanent: true, direction: 'top', offset: [0, -10] })
    .addTo(map);

async function createMap(dropoff) {
  const { mapTilesUrl } = (await (await fetch('/api/config')).json()).data;
  map = L.map('map', { attributionControl: false }).setView(dropoff, 14);
  L.tileLayer(mapTilesUrl ?? '/api/tiles/{z}/{x}/{y}.png').addTo(map);
  L.control.attribution({ prefix: '© OpenStreetMap contributors' }).addTo(map);
  L.control.scale().addTo(map);
  mark(dropoff, 'Drop-off', '#ef4444');
  for (const gesture of ['pointerdown', 'wheel'])
    element('map').addEventListener(gesture, () => (mapWasMoved = true));
}

function describePosition(position, now) {
  if (!position) return 'The car has sent no position.';
  const minutes = Math.floor((now - new Date(position.at)) / MINUTE_MS);
  const where = `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`;
  return minutes > 0 ? `Last seen ${minutes} min ago, at ${where}` : `Live, at ${where}`;
}

async function showRide({ status, driver, vehicle, position, dropoff }, now) {
  fill({
    status: HEADLINES[status],
    hint: describePosition(position, now),
    driver: driver.displayName,
    car: `${vehicle.colour} ${vehicle.make} ${vehicle.model}`,
    plate: vehicle.plate,
    dropoff: dropoff.addressText,
  });
  element('map').hidden = element('facts').hidden = false;
  if (!map) await createMap(dropoff);
  if (!position) return;
  (car ??= mark(position, 'Car', '#111')).setLatLng(position);
  if (!mapWasMoved) map.fitBounds([position, dropoff], { padding: [60, 60], maxZoom: 16 });
}

async function refresh() {
  try {
    const headers = { 'Follow-Token': encodeURIComponent(location.hash.slice(1)) };
    const reply = await fetch('/api/followed-ride', {
      headers,
      signal: AbortSignal.timeout(2 * REFRESH_MS),
    });
    if (reply.status === 404)
      return showOnly('This link is not active', 'The ride is over, or sharing was stopped.');
    const { data } = await reply.json();
    if (!data.driver) return showOnly('This ride has ended', 'There is nothing more to follow.');
    await showRide(data, new Date(reply.headers.get('Date')));
  } catch {
    fill({ hint: 'No connection, so this may be out of date. Trying again…' });
  }
  setTimeout(refresh, REFRESH_MS);
}

addEventListener('hashchange', () => location.reload());
refresh();
