import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { KnownFields } from './useProductForm';

let createdId: string | null = null;

export const noteProductCreated = (id: string) => void (createdId = id);

/** Gives a way to leave for the Product Editor. `onCreated` is called on the way back, if a product was saved there. */
export function useProductCreation(onCreated: (id: string, known: KnownFields) => void) {
  const left = useRef<KnownFields | null>(null);
  const inFront = useIsFocused();
  const comeBack = useEffectEvent(() => {
    if (left.current && createdId) onCreated(createdId, left.current);
    left.current = null;
  });
  useEffect(() => {
    if (inFront) comeBack();
  }, [inFront]);

  return (known: KnownFields) => {
    left.current = known;
    openEditor(known);
  };
}

function openEditor(params: KnownFields) {
  createdId = null;
  router.push({ pathname: '/products/create', params });
}
