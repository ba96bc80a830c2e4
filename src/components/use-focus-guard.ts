import { useNavigation } from 'expo-router';

/**
 * Returns a function that calls `leaveScreen` only while the calling screen is in front. After an
 * await the user may have left already, and going back would then close the screen underneath.
 */
export function useFocusGuard(): (leaveScreen: () => void) => void {
  const navigation = useNavigation();
  return (leaveScreen) => {
    if (navigation.isFocused()) leaveScreen();
  };
}
