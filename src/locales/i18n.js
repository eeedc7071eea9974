import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatMoney } from '../lib/format/money';
import account from './en/account.json';
import auth from './en/auth.json';
import booking from './en/booking.json';
import calendar from './en/calendar.json';
import catalog from './en/catalog.json';
import clients from './en/clients.json';
import common from './en/common.json';
import errors from './en/errors.json';
import handover from './en/handover.json';
import messages from './en/messages.json';
import notifications from './en/notifications.json';
import payments from './en/payments.json';
import reviews from './en/reviews.json';
import safety from './en/safety.json';
import sales from './en/sales.json';
import search from './en/search.json';
import waitlist from './en/waitlist.json';
import waivers from './en/waivers.json';

const english = {
  common,
  errors,
  auth,
  account,
  catalog,
  search,
  calendar,
  waitlist,
  reviews,
  notifications,
  messages,
  safety,
  booking,
  sales,
  waivers,
  handover,
  payments,
  clients,
};

export const NAMESPACES = Object.keys(english);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: english },
  lng: 'en',
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('money', (amountCents, language, { currency }) =>
  formatMoney(amountCents, currency),
);
