import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Only iOS announces the keyboard before it moves. */
const OPENS = [
  ['keyboardWillShow', true],
  ['keyboardDidShow', true],
  ['keyboardWillHide', false],
  ['keyboardDidHide', false],
] as const;

/** Fills the window down to the on-screen keyboard, which takes the place of the bottom safe area. */
export function AboveKeyboard(props: { className: string; children: ReactNode }): ReactElement {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = OPENS.map(([event, opens]) => Keyboard.addListener(event, () => setOpen(opens)));
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  const insets = useSafeAreaInsets();
  const clear = useMemo(() => (open ? { ...insets, bottom: 0 } : insets), [open, insets]);
  return (
    // Android reports a closed keyboard as high as both system bars, which would stay as a gap.
    <KeyboardAvoidingView behavior={open ? 'padding' : undefined} className={`flex-1 ${props.className}`}>
      <SafeAreaInsetsContext value={clear}>{props.children}</SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}
