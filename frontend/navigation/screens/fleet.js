import { ComplianceScreen } from '../../app/fleet/ComplianceScreen';
import { CreateFleetScreen, RenameFleetScreen } from '../../app/fleet/FleetNameScreen';
import { FleetVehiclesScreen } from '../../app/fleet/FleetVehiclesScreen';
import { InviteDriverScreen } from '../../app/fleet/InviteDriverScreen';
import { JoinFleetScreen } from '../../app/fleet/JoinFleetScreen';
import { MyFleetsScreen } from '../../app/fleet/MyFleetsScreen';
import { RosterScreen } from '../../app/fleet/RosterScreen';

export const screens = [
  {
    name: 'Roster',
    component: RosterScreen,
    title: 'Roster',
    path: 'fleet/roster',
    icon: 'account-group',
  },
  {
    name: 'Compliance',
    component: ComplianceScreen,
    title: 'Compliance',
    path: 'fleet/compliance',
    icon: 'clipboard-check',
  },
  {
    name: 'FleetVehicles',
    component: FleetVehiclesScreen,
    title: 'Vehicles',
    path: 'fleet/vehicles',
    icon: 'car-multiple',
  },
  { name: 'CreateFleet', component: CreateFleetScreen, title: 'Create a fleet', path: 'fleet/new' },
  { name: 'RenameFleet', component: RenameFleetScreen, title: 'Rename', path: 'fleet/name' },
  {
    name: 'InviteDriver',
    component: InviteDriverScreen,
    title: 'Invite a driver',
    path: 'fleet/invite',
  },
  { name: 'MyFleets', component: MyFleetsScreen, title: 'Fleets', path: 'my-fleets' },
  { name: 'JoinFleet', component: JoinFleetScreen, title: 'Join a fleet', path: 'join/:code?' },
];
