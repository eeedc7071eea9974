import ConversationScreen from '../../screens/account/ConversationScreen';

export const messageRoutes = [
  { name: 'Conversation', component: ConversationScreen, isSignInRequired: true },
];
