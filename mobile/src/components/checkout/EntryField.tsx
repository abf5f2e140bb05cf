import { useEffect, useRef, useState } from 'react';
import { SearchInput } from '@/components/ui/SearchInput';
import { useStandingFocus } from '@/hooks/useStandingFocus';
import { clearsAtOnce } from '@/platform/keyboard';

/** Some scanners end a code with two Enters. The second comes sooner than a person's would. */
const ECHO_TIME = 250;

interface EntryFieldProps {
  label: string;
  className?: string;
  onText?: (text: string) => void;
  /** `putBack` returns the entry to the field, unless something else has been typed since. */
  onEntry: (entry: string, putBack: () => void) => void;
  onEmptyEnter: () => void;
}

/** Takes typing and keyboard-wedge scans. Enter hands the text over and empties the field at once. */
export function EntryField({ onText, onEntry, onEmptyEnter, ...input }: EntryFieldProps) {
  const focus = useStandingFocus();
  const [value, setValue] = useState('');
  const typed = useRef('');
  /** Text that was handed over, but may still be in the field in front of the next scan. */
  const handedOver = useRef('');
  const lastEnter = useRef(0);
  useEffect(() => void (lastEnter.current = performance.now()), []);

  function show(text: string) {
    setValue(text);
    typed.current = text.slice(handedOver.current.length);
    onText?.(typed.current);
  }
  function type(text: string) {
    if (text === handedOver.current || !text.startsWith(handedOver.current)) handedOver.current = '';
    show(text);
  }
  function submit() {
    const entry = typed.current.trim();
    const isEcho = performance.now() - lastEnter.current < ECHO_TIME;
    lastEnter.current = performance.now();
    handedOver.current = clearsAtOnce ? '' : handedOver.current + typed.current;
    show('');
    if (entry) onEntry(entry, () => typed.current === '' && type(entry));
    else if (!isEcho) onEmptyEnter();
  }

  return <SearchInput {...input} {...focus} value={value} onChangeText={type} onSubmitEditing={submit} />;
}
