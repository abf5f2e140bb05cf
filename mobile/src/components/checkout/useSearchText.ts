import { splitEntry } from '@point-sale/core/sales/entry';
import { useRef, useState } from 'react';
import type { EntryHandle } from './EntryField';

/** A scanner types a whole code in less time than this per key, and a list should not chase its digits. */
const DIGIT_PAUSE = 60;

/** What to search for, given an `EntryField`'s text as it is typed. */
export function useSearchText() {
  const [text, setText] = useState('');
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const entryField = useRef<EntryHandle>(null);
  function search(entry: string) {
    const { code } = splitEntry(entry);
    clearTimeout(pause.current);
    if (/^\d/.test(code)) pause.current = setTimeout(() => setText(code), DIGIT_PAUSE);
    else setText(code);
  }
  return { text, search, entryField };
}
