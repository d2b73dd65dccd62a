import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import type { Family } from './family';
import { ledgerIsReady, preparePhone } from './render-signed-in';

/** Starts the whole app, signed in, from a familyledger:// link to that path. */
export async function openApp(path: string, family: Family, user = family.me): Promise<void> {
  await preparePhone(family.backend, user);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`familyledger://${path}`);
  render(<App />);
  await ledgerIsReady();
}
