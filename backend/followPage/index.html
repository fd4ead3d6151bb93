<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="robots" content="noindex" />
  <title>Follow a ride</title>
  <link rel="stylesheet" href="/follow/leaflet/leaflet.css" />
  <link rel="stylesheet" href="/follow/page.css" />
  <script defer src="/follow/leaflet/leaflet.js"></script>
  <script type="module" src="/follow/page.js"></script>
  <div id="map" role="region" aria-label="Map" hidden></div>
  <main>
    <h1 id="status" aria-live="polite">Finding the ride…</h1>
    <p id="hint"></p>
    <dl id="facts" hidden>
      <dt>Driver</dt>
      <dd id="driver"></dd>
      <dt>Car</dt>
      <dd id="car"></dd>
      <dt>Plate</dt>
      <dd id="plate"></dd>
      <dt>Going to</dt>
      <dd id="dropoff"></dd>
    </dl>
  </main>
</html>
