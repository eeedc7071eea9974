export { API_URL } from './fakeServices';
export { renderScreen } from './renderScreen';
export { createErrorResponse, NETWORK_FAILURE } from './stubApi';
export { CLIENT_USER, GUIDE_USER } from './users';
