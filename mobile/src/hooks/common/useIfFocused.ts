import { useNavigation } from '@react-navigation/native';

/** For navigating once a reply has come, by when the user may have gone to another screen. */
export function useIfFocused(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) navigate();
  };
}
