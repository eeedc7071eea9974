import ChevronDown from 'lucide-react-native/icons/chevron-down';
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

/**
 * A short screen leaves out the logo's row, and `isCollapsed` also `children`. `searchField` stays
 * mounted throughout, since it holds the typed text.
 */
export default function ExploreHeader({
  searchField,
  isCollapsed,
  onExpand,
  isMapShown,
  onToggleMap,
  children,
}) {
  const { t } = useTranslation('search');
  const { map } = useServices();
  const isCompact = useIsShortScreen() || isCollapsed;

  const viewToggle = map.isAvailable ? (
    <HeaderButton
      isIconOnly={isCompact}
      icon={isMapShown ? List : MapIcon}
      label={t(isMapShown ? 'views.list' : 'views.map')}
      onPress={onToggleMap}
    />
  ) : null;
  const expandButton = (
    <HeaderButton isIconOnly icon={ChevronDown} label={t('filters.expand')} onPress={onExpand} />
  );
  const compactAction = isCollapsed ? expandButton : viewToggle;

  const rows = (
    <View style={styles.rows}>
      {isCompact ? null : (
        <View style={styles.row}>
          <Logo />
          {viewToggle}
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.searchField}>{searchField}</View>
        {isCompact ? compactAction : null}
      </View>
    </View>
  );

  return (
    <GradientHeader leading={rows} style={isCompact && styles.compactHeader}>
      {isCollapsed ? null : children}
    </GradientHeader>
  );
}
