import { useEffect, type ReactNode } from 'react';

import { useSession } from '@/hooks';
import { useServer } from '@/hooks/server';
import { keepInvitation } from '@/stores/invitation';
import { closeLink, followLinks, useOpenedLink } from '@/stores/opened-link';
import { ServerQuestion } from './ServerQuestion';
import { SignInLinkPage } from './SignInLinkPage';

/** Shows what a link asks for in place of the app, from when one is opened until it is used or put aside. */
export function LinkGate({ children }: { children: ReactNode }) {
  const loading = useSession().status === 'loading';
  const current = useServer();
  const { link } = useOpenedLink();
  useEffect(followLinks, []);

  const otherServer = link?.server === current ? null : link?.server;
  // An invitation needs no page of its own: Sign in and Onboarding take it from here.
  const settled = !loading && !otherServer && link?.kind !== 'sign-in' ? link : null;
  useEffect(() => {
    if (settled?.kind === 'invitation') keepInvitation(settled.code);
    if (settled) closeLink();
  }, [settled]);

  if (!link || settled) return children;
  if (loading) return null;
  if (otherServer) return <ServerQuestion key={otherServer} server={otherServer} onCancel={closeLink} />;
  return link.kind === 'sign-in' && <SignInLinkPage key={link.token} token={link.token} onFinish={closeLink} />;
}
