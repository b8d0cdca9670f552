import { useRef, useState } from 'react';
import { useDevice } from '../device/DeviceContext';
import { isRefusal } from './errors';

type Calls<Saved> = { create: (id: string) => Promise<Saved>; edit: (id: string) => Promise<Saved> };

/**
 * Saves the one thing that a form is about, which is new unless `existingId` is given. If a reply is lost and the user
 * corrects a field before trying again, the retry edits what the first try created.
 */
export function useCreateOrEdit(existingId: string | undefined): <Saved>(calls: Calls<Saved>) => Promise<Saved> {
  const { newId } = useDevice();
  const [id] = useState(() => existingId ?? newId());
  const exists = useRef(existingId !== undefined);

  return async ({ create, edit }) => {
    if (exists.current) return edit(id);
    try {
      return await create(id);
    } catch (error) {
      if (!isRefusal(error, 'id_reused')) throw error;
      exists.current = true;
      return edit(id);
    }
  };
}
