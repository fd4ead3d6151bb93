import { AddVehicleScreen } from '../../app/driver/AddVehicleScreen';
import { DriveScreen } from '../../app/driver/DriveScreen';
import { FaresScreen } from '../../app/driver/FaresScreen';
import { TrustScoreScreen } from '../../app/driver/TrustScoreScreen';
import { VehiclesScreen } from '../../app/driver/VehiclesScreen';
import { AddPlaceScreen } from '../../app/passenger/AddPlaceScreen';
import { DriverScreen } from '../../app/passenger/DriverScreen';
import { HomeScreen } from '../../app/passenger/HomeScreen';
import { OffersScreen } from '../../app/passenger/OffersScreen';
import { PinScreen } from '../../app/passenger/PinScreen';
import { SavedPlacesScreen } from '../../app/passenger/SavedPlacesScreen';
import { TripSearchScreen } from '../../app/passenger/TripSearchScreen';
import { TrustedScreen } from '../../app/passenger/TrustedScreen';
import { BlockedDriversScreen, BlockedPassengersScreen } from '../../app/shared/BlockedScreen';
import { MessagesScreen } from '../../app/shared/MessagesScreen';
import { ReportAnswersScreen } from '../../app/shared/ReportAnswersScreen';
import { RideReportScreen } from '../../app/shared/RideReportScreen';
import { RideScreen } from '../../app/shared/RideScreen';
import { RidesScreen } from '../../app/shared/RidesScreen';
import { IncomingRequests } from '../../components/requests/IncomingRequests';
import { RideWatcher } from '../../components/ride/RideWatcher';

export const screens = [
  { name: 'Home', component: HomeScreen, title: 'Home', path: 'home', icon: 'home' },
  { name: 'TripSearch', component: TripSearchScreen, title: 'Plan your ride', path: 'plan' },
  { name: 'Pin', component: PinScreen, title: 'Move the pin', path: 'plan/pin' },
  { name: 'Offers', component: OffersScreen, title: 'Choose a driver', path: 'offers' },
  { name: 'Driver', component: DriverScreen, title: 'Driver', path: 'drivers/:driverId' },
  { name: 'Ride', component: RideScreen, title: 'Ride', path: 'rides/:rideId' },
  { name: 'Messages', component: MessagesScreen, title: 'Messages', path: 'messages/:rideId' },
  { name: 'Rides', component: RidesScreen, title: 'Rides', path: 'rides', icon: 'history' },
  { name: 'Trusted', component: TrustedScreen, title: 'Trusted', path: 'trusted', icon: 'heart' },
  { name: 'Blocked', component: BlockedDriversScreen, title: 'Blocked drivers', path: 'blocked' },
  {
    name: 'BlockedPassengers',
    component: BlockedPassengersScreen,
    title: 'Blocked passengers',
    path: 'blocked-passengers',
  },
  {
    name: 'RideReport',
    component: RideReportScreen,
    title: 'Report a problem',
    path: 'rides/:rideId/report',
  },
  { name: 'Answers', component: ReportAnswersScreen, title: 'Our answer', path: 'answers/:rideId' },
  { name: 'SavedPlaces', component: SavedPlacesScreen, title: 'Saved places', path: 'places' },
  { name: 'AddPlace', component: AddPlaceScreen, title: 'Save a place', path: 'places/add' },
  { name: 'Drive', component: DriveScreen, title: 'Drive', path: 'drive', icon: 'steering' },
  { name: 'Vehicles', component: VehiclesScreen, title: 'Vehicles', path: 'vehicles' },
  { name: 'AddVehicle', component: AddVehicleScreen, title: 'Add a vehicle', path: 'vehicles/add' },
  { name: 'Fares', component: FaresScreen, title: 'Fares', path: 'fares' },
  { name: 'TrustScore', component: TrustScoreScreen, title: 'Trust score', path: 'trust-score' },
];

export const overlays = [RideWatcher, IncomingRequests];
