export { Heading } from './Heading';
export { LanguagePicker, LanguageSwitch, useLanguageChoice } from './LanguagePicker';
export { RequestErrorText } from './RequestErrorText';
export { SignedInAs } from './SignedInAs';
export { useAccountExits } from './use-account-exits';
export { useAttempt } from './use-attempt';
