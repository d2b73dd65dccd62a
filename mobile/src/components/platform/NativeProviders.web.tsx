export { Fragment as NativeProviders } from 'react';
