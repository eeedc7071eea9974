import { useTranslation } from 'react-i18next';

import Button from '../ui/controls/Button';
import EmptyState from '../ui/states/EmptyState';

/** Invites a visitor to sign in, with the wording for `routeName` when it has its own. */
export default function SignedOutState({ routeName, isCompact, onSignIn }) {
  const { t } = useTranslation('account');
  const translate = (key) => t([`signedOut.${routeName}.${key}`, `signedOut.default.${key}`]);

  return (
    <EmptyState
      category={routeName === 'MyTrips' ? 'hiking' : 'other'}
      isCompact={isCompact}
      isScrollable={!isCompact}
      title={translate('title')}
      message={translate('message')}
      action={<Button variant="accent" label={t('signedOut.action')} onPress={onSignIn} />}
    />
  );
}
