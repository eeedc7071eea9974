import { createNativeStackNavigator } from '@react-navigation/native-stack';

import SectionPage from './SectionPage';
import { PACKAGE_SECTIONS } from './sections';

const Stack = createNativeStackNavigator();
// On iOS 26 a swipe anywhere goes back by default, which competes with the map and the photos.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/**
 * The editor's own stack, whose pages share one form. `renderOverview(openSection)` returns the
 * first page, and `fieldsProps` go to the fields of each section.
 */
export default function PackageEditorPages({ renderOverview, fieldsProps }) {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="overview">
        {({ navigation }) => renderOverview((name) => navigation.navigate(name))}
      </Stack.Screen>
      {PACKAGE_SECTIONS.map((section) => (
        <Stack.Screen key={section.name} name={section.name}>
          {({ navigation }) => (
            <SectionPage section={section} onClose={() => navigation.goBack()} {...fieldsProps} />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
