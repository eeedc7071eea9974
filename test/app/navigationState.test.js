import { getInterruption, getSignInDestination } from '../../src/lib/navigationState';
import { CLIENT_USER, GUIDE_USER, NEW_GUIDE_USER } from '../support/users';

function listDestinationNames({ routes, user = CLIENT_USER, chosenMode }) {
  const interruption = getInterruption(routes);
  return getSignInDestination({ interruption, user, chosenMode }).routes.map(({ name }) => name);
}

test('leads a returning guide to the guide tabs', () => {
  const routes = [{ name: 'Welcome' }, { name: 'VerifyCode' }];

  expect(listDestinationNames({ routes, user: GUIDE_USER })).toEqual(['GuideTabs']);
});

test('leads a new guide from the client tabs to Guide Setup', () => {
  const routes = [{ name: 'ClientTabs' }, { name: 'ChooseRole' }];

  expect(listDestinationNames({ routes, user: NEW_GUIDE_USER, chosenMode: 'guide' })).toEqual([
    'GuideTabs',
    'GuideSetup',
  ]);
});

test('opens nextRoute above the interrupted screen', () => {
  const routes = [
    { name: 'ClientTabs' },
    { name: 'PackageDetail' },
    { name: 'Welcome', params: { nextRoute: { name: 'Checkout' } } },
  ];

  expect(listDestinationNames({ routes })).toEqual(['ClientTabs', 'PackageDetail', 'Checkout']);
});

test('puts the tabs under a screen that a link opened above Welcome', () => {
  const routes = [{ name: 'Welcome' }, { name: 'WriteReview' }, { name: 'Welcome' }];

  expect(listDestinationNames({ routes })).toEqual(['ClientTabs', 'WriteReview']);
});
