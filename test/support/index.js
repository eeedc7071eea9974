export { API_URL } from './fakeServices';
export { pressButton, pressByRole } from './press';
export { renderScreen } from './renderScreen';
export { createErrorResponse, createPage, NETWORK_FAILURE } from './stubApi';
export { CLIENT_USER, GUIDE_USER } from './users';
