import { TextInput } from 'react-native';

// react-native-web lacks this function, which a sheet's text field calls on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});
