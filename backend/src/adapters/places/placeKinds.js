/** What people call each kind of place. The keys are OpenStreetMap's words for them. */
const PHRASES = {
  station: `station, stn, train station, railway station, rail station, tube station,
    subway station, metro station, bahnhof, gare, estacion, stazione`,
  airport: 'airport, flughafen, aeroport, aeropuerto, aeroporto',
  bus_station: 'bus station, coach station, busbahnhof, gare routiere',
  fuel: 'petrol station, gas station, tankstelle',
  police: 'police, police station, polizei',
  hospital: 'hospital, krankenhaus, hopital, ospedale',
  pharmacy: 'pharmacy, chemist, apotheke, pharmacie, farmacia',
  supermarket: 'supermarket, supermarkt, supermarche, supermercado, supermercato',
  post_office: 'post office',
  library: 'library',
  cinema: 'cinema',
  hotel: 'hotel',
  restaurant: 'restaurant',
  pub: 'pub',
};

const KIND_BY_PHRASE = new Map(
  Object.entries(PHRASES).flatMap(([kind, phrases]) =>
    phrases.split(/,\s+/).map((phrase) => [phrase, kind]),
  ),
);

export const isKind = (category) => Object.hasOwn(PHRASES, category);

/** The kind of place that folded text asks for, as "nearest train station" does, or undefined. */
export const kindCalled = (text) =>
  KIND_BY_PHRASE.get(text.replace(/^(nearest|closest) | (near me|nearby)$/g, ''));
