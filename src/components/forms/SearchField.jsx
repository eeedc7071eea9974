import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useIsNarrowScreen } from '../../hooks/ui/useIsNarrowScreen';
import { MAX_SEARCH_TEXT_LENGTH } from '../../lib/limits';
import { styles } from '../../styles/components/forms/SearchField.styles';
import { colors } from '../../styles/theme';
import IconButton from '../ui/controls/IconButton';
import TextField from './TextField';

const DEBOUNCE_MS = 250;

/** Holds the typed text itself, so that a keystroke re-renders nothing else. Other props go to TextField. */
export default function SearchField({ onSearch, isSearching, ...fieldProps }) {
  const { t } = useTranslation('search');
  const isNarrowScreen = useIsNarrowScreen();
  const [text, setText] = useState('');
  const submitSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeText(nextText) {
    setText(nextText);
    submitSearch(nextText.trim());
  }

  function clearText() {
    changeText('');
    submitSearch.flush();
  }

  const trailing = (
    <>
      {isSearching ? (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('states.loading')}
          color={colors.placeholder}
        />
      ) : null}
      {text ? (
        <IconButton
          variant="plain"
          icon={X}
          color={colors.placeholder}
          label={t('field.clear')}
          onPress={clearText}
          style={styles.clearButton}
        />
      ) : null}
    </>
  );

  return (
    <TextField
      isLabelHidden
      role="searchbox"
      label={t('field.label')}
      placeholder={t(isNarrowScreen ? 'field.shortPlaceholder' : 'field.placeholder')}
      icon={Search}
      value={text}
      onChange={changeText}
      onSubmitEditing={() => submitSearch.flush()}
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={trailing}
      {...fieldProps}
    />
  );
}
