import { getRandomValues } from 'expo-crypto';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';

import { asFailure } from '@/api/failure';

/** Saves a new thing so that trying again after a time-out makes only one, with the form as it now stands. */
export function useCreateOnce<Body, Made extends { id: string }>(
  create: (body: Body) => Promise<Made>,
  change: (id: string, body: NoInfer<Body>) => Promise<Made>,
): (body: Body) => Promise<Made> {
  const [clientId] = useState(() => uuid({ random: getRandomValues(new Uint8Array(16)) }));
  const mayExist = useRef(false);

  return async (body) => {
    try {
      const made = await create({ ...body, client_id: clientId });
      // An attempt that got no answer may have made it, without what was typed since.
      return mayExist.current ? await change(made.id, body) : made;
    } catch (error) {
      if (asFailure(error).status === 0) mayExist.current = true;
      throw error;
    }
  };
}
