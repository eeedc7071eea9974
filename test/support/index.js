export { API_URL } from './fakeServices';
export { pressButton, pressButtonWithoutWaiting, pressByRole } from './press';
export { renderScreen } from './renderScreen';
export {
  createErrorResponse,
  createFieldErrorResponse,
  createPage,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
} from './stubApi';
export { CLIENT_USER, GUIDE_USER, NEW_GUIDE_USER } from './users';
