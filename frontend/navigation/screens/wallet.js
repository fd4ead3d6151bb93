import { AddDocumentScreen } from '../../app/driver/AddDocumentScreen';
import { AddPhotosScreen } from '../../app/driver/AddPhotosScreen';
import { DocumentScreen } from '../../app/driver/DocumentScreen';
import { VehicleScreen } from '../../app/driver/VehicleScreen';
import { WalletScreen } from '../../app/driver/WalletScreen';
import { IdentityScreen } from '../../app/shared/IdentityScreen';
import { VerifyIdentityScreen } from '../../app/shared/VerifyIdentityScreen';
import { ReturnToCapture } from '../../components/photos/ReturnToCapture';
import { KeepForOffline } from '../../components/wallet/KeepForOffline';

export const screens = [
  { name: 'Identity', component: IdentityScreen, title: 'Identity', path: 'identity' },
  {
    name: 'VerifyIdentity',
    component: VerifyIdentityScreen,
    title: 'Verify identity',
    path: 'identity/submit',
  },
  { name: 'Wallet', component: WalletScreen, title: 'Wallet', path: 'wallet', icon: 'wallet' },
  { name: 'AddDocument', component: AddDocumentScreen, title: 'Add document', path: 'wallet/add' },
  { name: 'Vehicle', component: VehicleScreen, title: 'Vehicle', path: 'vehicles/:vehicleId' },
  { name: 'Document', component: DocumentScreen, title: 'Document', path: 'documents/:documentId' },
  {
    name: 'AddPhotos',
    component: AddPhotosScreen,
    title: 'Add photos',
    path: 'documents/:documentId/photos',
  },
];

export const overlays = [KeepForOffline, ReturnToCapture];
