import type { KeyboardEvent } from 'react';

/** Props that let the space bar press a radio, checkbox or tab; react-native-web does so only for buttons. */
export const onSpace = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});
