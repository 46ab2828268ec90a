import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useSession } from '@/auth/session';

/** `/`: on to the link that the visitor came by, or else to the start. */
export function Entrance(): ReactElement {
  const signedIn = useSession((session) => session.token !== null);
  const [destination] = useState(useSession.getState().destination);
  return <Redirect href={signedIn ? (destination ?? '/discover') : '/welcome'} />;
}
