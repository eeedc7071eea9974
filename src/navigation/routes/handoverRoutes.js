import HandoverScreen from '../../screens/account/HandoverScreen';
import AcceptHandoverScreen from '../../screens/guide/handovers/AcceptHandoverScreen';
import OfferHandoverScreen from '../../screens/guide/handovers/OfferHandoverScreen';

export const handoverRoutes = [
  { name: 'OfferHandover', component: OfferHandoverScreen, isSignInRequired: true },
  { name: 'AcceptHandover', component: AcceptHandoverScreen, isSignInRequired: true },
  { name: 'Handover', component: HandoverScreen, isSignInRequired: true },
];
