import { Screen } from '../../components';

export function EntryScreen() {
  return <Screen>{null}</Screen>;
}
