// A browser resizes the page for its keyboard, and scrolls to the focused field, by itself.
export { Fragment as AboveKeyboard } from 'react';
export { ScrollView as FormScrollView } from 'react-native';
