import { Screen } from '../../components';

export function LedgerScreen() {
  return <Screen>{null}</Screen>;
}
