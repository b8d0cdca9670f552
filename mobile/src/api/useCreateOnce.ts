import { useRef } from 'react';
import { useDevice } from '../device/DeviceContext';
import { Refusal } from './errors';

type CreateOnce = <Created>(content: object, send: (id: string) => Promise<Created>) => Promise<Created>;

/** Gives a new thing its id. Until the server answers, the same content keeps its id, so a retry creates nothing twice. */
export function useCreateOnce(): CreateOnce {
  const { newId } = useDevice();
  const unansweredIds = useRef(new Map<string, string>());

  return async (content, send) => {
    const key = JSON.stringify(content);
    const id = unansweredIds.current.get(key) ?? newId();
    unansweredIds.current.set(key, id);
    try {
      const created = await send(id);
      unansweredIds.current.delete(key);
      return created;
    } catch (error) {
      // The server keeps a provider's refusal under its id. Any other refusal says nothing about an earlier try.
      if (error instanceof Refusal && error.code === 'provider_refused') unansweredIds.current.delete(key);
      throw error;
    }
  };
}
