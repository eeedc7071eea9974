import ClientScreen from '../../screens/guide/clients/ClientScreen';
import ClientsScreen from '../../screens/guide/clients/ClientsScreen';
import EditClientScreen from '../../screens/guide/clients/EditClientScreen';
import ImportPreviewScreen from '../../screens/guide/clients/ImportPreviewScreen';
import ImportScreen from '../../screens/guide/clients/ImportScreen';
import MergeClientScreen from '../../screens/guide/clients/MergeClientScreen';

export const clientRoutes = [
  { name: 'Clients', component: ClientsScreen, isSignInRequired: true },
  { name: 'Client', component: ClientScreen, isSignInRequired: true },
  { name: 'EditClient', component: EditClientScreen, isSignInRequired: true },
  { name: 'MergeClient', component: MergeClientScreen, isSignInRequired: true },
  { name: 'Import', component: ImportScreen, isSignInRequired: true },
  { name: 'ImportPreview', component: ImportPreviewScreen, isSignInRequired: true },
];
