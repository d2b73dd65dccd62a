import { useEffect, useState, type ReactNode } from 'react';

import { useSession } from '@/hooks';
import { forgetOpeningLink, openingLink, watchLinks } from '@/services/device/links';
import { tokenOf } from './link-token';
import { SignInLinkPage } from './SignInLinkPage';

/** Shows the page of a sign-in link in place of the app, from when one is opened until it is used or put aside. */
export function SignInLinkGate({ children }: { children: ReactNode }) {
  const { status } = useSession();
  const [token, setToken] = useState(() => tokenOf(openingLink()));
  useEffect(() => watchLinks((link) => setToken((current) => tokenOf(link) ?? current)), []);

  function finish() {
    forgetOpeningLink();
    setToken(null);
  }

  if (token === null) return children;
  return status === 'loading' ? null : <SignInLinkPage key={token} token={token} onFinish={finish} />;
}
