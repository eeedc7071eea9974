import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/device/services';
import { useIsShortScreen } from '../../hooks/ui/useIsShortScreen';
import { styles } from '../../styles/components/explore/ExploreHeader.styles';
import GradientHeader from '../ui/layout/GradientHeader';
import HeaderButton from '../ui/layout/HeaderButton';
import Logo from '../ui/Logo';

/** On a short screen `searchField` takes the logo's row, which leaves more height for results. */
export default function ExploreHeader({ searchField, isMapShown, onToggleMap, children }) {
  const { t } = useTranslation('search');
  const { map } = useServices();
  const isShortScreen = useIsShortScreen();

  const viewToggle = (
    <HeaderButton
      isIconOnly={isShortScreen}
      icon={isMapShown ? List : MapIcon}
      label={t(isMapShown ? 'views.list' : 'views.map')}
      onPress={onToggleMap}
    />
  );

  return (
    <GradientHeader
      leading={isShortScreen ? <View style={styles.searchField}>{searchField}</View> : <Logo />}
      actions={map.isAvailable ? viewToggle : null}
      style={isShortScreen && styles.shortHeader}
    >
      {isShortScreen ? null : searchField}
      {children}
    </GradientHeader>
  );
}
