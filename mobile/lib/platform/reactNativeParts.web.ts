// What FlashList and NativeWind get for `react-native` on the web: see tools/webParts.js.
export {
  ActivityIndicator,
  Animated,
  Appearance,
  AppState,
  I18nManager,
  Platform,
  Pressable,
  RefreshControl,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  View,
} from 'react-native';

const Unused = (): null => null;

// NativeWind would teach these `className`. To use one with a class, move it to the list above.
export {
  Unused as FlatList,
  Unused as Image,
  Unused as ImageBackground,
  Unused as KeyboardAvoidingView,
  Unused as StatusBar,
  Unused as Switch,
  Unused as TouchableHighlight,
  Unused as TouchableOpacity,
  Unused as TouchableWithoutFeedback,
  Unused as VirtualizedList,
};
