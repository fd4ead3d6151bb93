import { AddVehicleScreen } from '../../app/driver/AddVehicleScreen';
import { VehiclesScreen } from '../../app/driver/VehiclesScreen';

export const screens = [
  { name: 'Vehicles', component: VehiclesScreen, title: 'Vehicles', path: 'vehicles' },
  { name: 'AddVehicle', component: AddVehicleScreen, title: 'Add a vehicle', path: 'vehicles/add' },
];

export const overlays = [];
