import { useState } from 'react';
import { createStore, useStore } from 'zustand';

/** State that is drawn before the next frame. With `useState`, what is set after an `await` often misses that frame. */
export function useUrgentState<Value>(initial: Value) {
  const [store] = useState(() => createStore(() => ({ value: initial })));
  return [useStore(store).value, (value: Value) => store.setState({ value })] as const;
}
