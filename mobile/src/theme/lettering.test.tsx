import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from '../components/basics/Text';

function familyOf(name) {
  render(<Text>From {name}</Text>);
  return StyleSheet.flatten(screen.getByText(/^From/).props.style).fontFamily;
}

test.each(['Bola Adeyemi', 'Adébáyò', 'Ọlụchị Ẹkẹ', 'D’Banj & Sons • ₦5,000 → 🎉'])(
  '%s is set in our own typeface',
  (name) => expect(familyOf(name)).toBe('Bricolage400'),
);

test.each(['Ṣadé', 'Ọláolúwa Adémọ́lá', 'Ɗanjuma', 'Baƙo', 'Aṅụrị', 'Ǹkechi', 'عائشة'])(
  '%s takes the system font',
  (name) => expect(familyOf(name)).toBeUndefined(),
);
