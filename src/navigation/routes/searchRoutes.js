import PackageDetailScreen from '../../screens/client/PackageDetailScreen';

export const searchRoutes = [{ name: 'PackageDetail', component: PackageDetailScreen }];
