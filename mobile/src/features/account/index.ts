export { CodeBox } from './CodeBox';
export { Heading } from './Heading';
export { LanguageSheet, LanguageSwitch, useLanguageChoice } from './LanguageSheet';
export { ObstacleHeading } from './ObstacleHeading';
export { Remark } from './Remark';
export { RequestErrorText } from './RequestErrorText';
export { SignedInAs } from './SignedInAs';
export { useAccountExits } from './use-account-exits';
export { useAttempt } from './use-attempt';
