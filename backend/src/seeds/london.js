export const ZONE = 'Europe/London';

const place = (addressText, lat, lng) => ({ addressText, lat, lng });

/** Trafalgar Square: where the app pretends to be. */
export const DEMO_LOCATION = { lat: 51.508, lng: -0.128 };

export const PLACES = {
  home: place('Cleaver Square, Kennington', 51.4879, -0.1079),
  work: place('Finsbury Square, Moorgate', 51.521, -0.0864),
  gym: place('Oasis Sports Centre, Holborn', 51.5158, -0.1258),
  barbican: place('Barbican Centre, Silk Street', 51.5202, -0.0938),
  battersea: place('Battersea Power Station', 51.4818, -0.1446),
  borough: place('Borough Market, Southwark', 51.5055, -0.091),
  camden: place('Camden Market', 51.5414, -0.1466),
  charingCross: place('Charing Cross station', 51.5081, -0.1248),
  coventGarden: place('Covent Garden Piazza', 51.512, -0.1228),
  kingsCross: place("King's Cross station", 51.5308, -0.1238),
  museum: place('Natural History Museum', 51.4967, -0.1764),
  paddington: place('Paddington station', 51.5166, -0.1769),
  piccadilly: place('Piccadilly Circus', 51.51, -0.1342),
  waterloo: place('Waterloo station', 51.5033, -0.1131),
};
