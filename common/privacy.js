/** The privacy notice, by section. The app and the public page both show these words. */
export const PRIVACY_NOTICE = {
  'Our promises': [
    {
      icon: 'lock-outline',
      title: 'Encrypted in transit',
      subtitle: 'Your legal name, date of birth and photos are also encrypted where we store them.',
    },
    {
      icon: 'hand-back-left-outline',
      title: 'Never sold',
      subtitle: 'Your data is used only to run this service.',
    },
    {
      icon: 'database-outline',
      title: 'Yours to take or delete',
      subtitle: 'Download it, or ask for deletion, under Your data in your account.',
    },
  ],
  'What is kept, and why': [
    {
      icon: 'account-outline',
      title: 'Account',
      subtitle:
        'Your name, contact, country, time zone and push address, to sign you in and reach you. A driver whom you book sees your name. Nobody on a ride sees your contact.',
    },
    {
      icon: 'card-account-details-outline',
      title: 'Identity and documents',
      subtitle:
        'Your legal name, date of birth, photos and document dates, to check who drives. Only you and staff see the photos, which lose their location data. Of a document’s number we keep the last four characters. Our own server reads the photos to help the reviewer, and keeps coded fingerprints that show if another account uses the same details. A person makes every decision.',
    },
    {
      icon: 'map-marker-outline',
      title: 'Location',
      subtitle:
        'Your saved places, pickups and drop-offs, to arrange rides. Of a driver’s positions we keep only the latest. Passengers nearby see it to about 100 m, and the one on the ride sees it exactly. We compare it with the pickup and the drop-off, to keep the passenger safe.',
    },
    {
      icon: 'link-variant',
      title: 'A link that follows a ride',
      subtitle:
        'From acceptance to the end of a ride, its passenger can share a link. Anyone who holds it sees the driver’s public name, the car, its plate and exact position, and the destination. The driver is not told of it.',
    },
    {
      icon: 'car-outline',
      title: 'Rides',
      subtitle:
        'Vehicles, fares, messages and ratings, for your history and a driver’s trust score. Staff can read rating comments. Admins can see a ride’s passenger, plate, addresses and covering documents, and export them as proof of cover.',
    },
    {
      icon: 'face-man-outline',
      title: 'A driver’s portrait',
      subtitle:
        'If a driver chooses, a small copy of their approved selfie. Only their passenger sees it, from acceptance to the end of the ride.',
    },
    {
      icon: 'flag-outline',
      title: 'Reports and blocks',
      subtitle:
        'Staff who handle a report see that ride and its messages, and the car’s last position while the ride is live. The other person is never shown a report or a block.',
    },
    {
      icon: 'account-group-outline',
      title: 'Fleets',
      subtitle:
        'A fleet that you join sees your verified legal name and contact, the type, status and dates of your documents, and which of its cars you are online in.',
    },
    {
      icon: 'email-outline',
      title: 'Mail, texts and pushes',
      subtitle:
        'Reminders, decisions, suspensions, answers to reports and urgent fleet news also go to your contact: by e-mail, or by text when no push can reach you. These give only the kind of news and a document’s type and date. Pushes pass through Apple or Google. You choose the topics under Notifications.',
    },
    {
      icon: 'history',
      title: 'Audit trail',
      subtitle:
        'Decisions, suspensions and each time staff open your photos, rides or a report, to hold staff to account. After a deletion these stay under a bare id, with their reasons.',
    },
  ],
  'Data credits': [
    { title: 'GeoNames', subtitle: 'Towns and US ZIP codes. CC BY 4.0, geonames.org' },
    { title: 'OurAirports', subtitle: 'Airports. Public domain, ourairports.com' },
    {
      title: 'David Wheatley, Trainline EU and its sources',
      subtitle: 'UK railway stations. ODbL 1.0, github.com/davwheat/uk-railway-stations',
    },
    {
      title: '© OpenStreetMap contributors',
      subtitle: 'Streets, addresses and places. ODbL 1.0, openstreetmap.org/copyright',
    },
    {
      title: 'Natural Earth',
      subtitle: 'Coastlines. Public domain, naturalearthdata.com',
    },
  ],
};
