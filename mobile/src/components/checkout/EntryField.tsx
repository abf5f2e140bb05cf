import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useKeystrokes, useScannersTab } from '@/components/scanner/useKeystrokes';
import { SearchInput } from '@/components/ui/SearchInput';
import { useStandingFocus } from '@/hooks/useStandingFocus';
import { clearsAtOnce } from '@/platform/keyboard';

/** Some scanners end a code with two Enters. The second comes sooner than a person's would. */
const ECHO_TIME = 250;

export interface EntryHandle {
  clear: () => void;
  /** Leaves the text in view, for the next scan or search to replace. */
  select: () => void;
}

interface EntryFieldProps {
  ref?: Ref<EntryHandle>;
  label: string;
  className?: string;
  onText?: (text: string) => void;
  /** `putBack` returns the entry to the field, unless something else has been typed since. */
  onEntry: (entry: string, putBack: () => void) => void;
  onEmptyEnter?: () => void;
}

/** Takes typing and keyboard-wedge scans. Enter, or a scanner's Tab, hands the text over and empties the field at once. */
export function EntryField({ ref, onText, onEntry, onEmptyEnter, ...input }: EntryFieldProps) {
  const focus = useStandingFocus();
  const keys = useKeystrokes();
  const [value, setValue] = useState('');
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const typed = useRef('');
  /** Text that was handed over, but may still be in the field in front of the next scan. */
  const handedOver = useRef('');
  const lastEnter = useRef(0);
  useEffect(() => void (lastEnter.current = performance.now()), []);

  function show(text: string) {
    setValue(text);
    setSelection(undefined);
    typed.current = text.slice(handedOver.current.length);
    keys.note(typed.current);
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
    else if (!isEcho) onEmptyEnter?.();
  }
  function submitAndStay() {
    submit();
    focus.ref.current?.focus();
  }
  useImperativeHandle(ref, () => ({
    clear: () => type(''),
    select: () => setSelection(value ? { start: 0, end: value.length } : undefined),
  }));

  return (
    <SearchInput
      {...input}
      {...focus}
      {...{ value, selection }}
      {...useScannersTab(keys, submitAndStay)}
      onTouchEnd={() => setSelection(undefined)}
      onChangeText={type}
      onSubmitEditing={submit}
    />
  );
}
