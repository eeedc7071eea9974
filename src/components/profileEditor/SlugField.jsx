import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getFieldErrorMessage } from '../../lib/api/errors';
import { formatProfileUrl, MAX_SLUG_LENGTH } from '../../lib/catalog/profileForm';
import { colors } from '../../styles/theme';
import TextField from '../forms/TextField';

function CheckIndicator({ isChecking, isAvailable }) {
  if (isChecking) return <ActivityIndicator aria-hidden color={colors.placeholder} />;
  return isAvailable ? <CircleCheck size={20} color={colors.success} /> : null;
}

/** A TextField that shows the result of `useSlugCheck`. `storedSlug` is the guide's current one. */
export default function SlugField({ isChecking, availability, storedSlug, error, ...fieldProps }) {
  const { t } = useTranslation('catalog');
  const checkError = availability?.reason && getFieldErrorMessage({ code: availability.reason });
  const isAvailable = Boolean(availability?.is_available) && !error;
  const availableKey = availability?.slug === storedSlug ? 'slugCurrent' : 'slugAvailable';
  const url = isAvailable && formatProfileUrl(availability.profile_url);

  return (
    <TextField
      icon={Link}
      label={t('profileForm.slug')}
      placeholder={t('profileForm.slugPlaceholder')}
      hint={isAvailable ? t(`profileForm.${availableKey}`, { url }) : t('profileForm.slugHint')}
      error={error ?? checkError}
      trailing={<CheckIndicator isChecking={isChecking} isAvailable={isAvailable} />}
      maxLength={MAX_SLUG_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
