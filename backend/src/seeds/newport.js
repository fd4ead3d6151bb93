export const ZONE = 'Europe/London';

const place = (addressText, lat, lng) => ({ addressText, lat, lng });

/** Commercial Street: where the app pretends to be. */
export const DEMO_LOCATION = { lat: 51.5858, lng: -2.9947 };

export const PLACES = {
  home: place('Stow Park Drive, Newport', 51.58065, -3.00582),
  work: place('Civic Centre, Godfrey Road', 51.58853, -3.00591),
  gym: place('One Gym, Langland Way', 51.57493, -2.96507),
  bridge: place('Transporter Bridge, Usk Way', 51.57114, -2.98725),
  busStation: place('Newport Bus Station', 51.58779, -2.9942),
  cathedral: place('Newport Cathedral, Stow Hill', 51.58304, -2.99861),
  hospital: place('Royal Gwent Hospital, Cardiff Road', 51.58032, -2.9982),
  maindee: place('Maindee, Newport', 51.59225, -2.97501),
  market: place('Newport Market, High Street', 51.58867, -2.99679),
  park: place('Belle Vue Park, Cardiff Road', 51.57896, -3.00155),
  station: place('Newport Station', 51.58877, -3.00042),
  theatre: place('Dolman Theatre, Emlyn Street', 51.58425, -2.9921),
  tredegar: place('Tredegar House, Pencarn Way', 51.5615, -3.02797),
  university: place('University of South Wales, Usk Way', 51.58582, -2.98978),
};
