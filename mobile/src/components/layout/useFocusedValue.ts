import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` as it was when this screen last had focus, so that a covered screen redraws nothing. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState({ value });
  if (isFocused && snapshot.value !== value) setSnapshot({ value });
  return isFocused ? value : snapshot.value;
}
