import { signInApiAt } from '@/services/api/backend';
import { RequestError } from '@/services/api/request-error';
import { chooseServer } from '@/services/api/server';
import { queryClient } from '@/services/cache/query-client';
import { closePhoneDatabase } from '@/services/store/phone-database';
import { restoreInvitation } from './invitation';
import { ledgerSettled } from './ledger-lifecycle';
import { forgetHouseholdPreferences } from './preferences';
import { signOut } from './session';

/** Signs out only once the other server has answered. Unsent changes wait for the server that they were made for. */
export async function switchServer(server: string): Promise<void> {
  const options = await signInApiAt(server).options();
  if (!options?.public_url) throw new RequestError(200, 'unavailable');
  await signOut();
  await ledgerSettled();
  await closePhoneDatabase();
  await chooseServer(server);
  forgetHouseholdPreferences();
  queryClient.removeQueries();
  await restoreInvitation();
}
