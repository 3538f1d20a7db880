import { useRef, type ReactElement } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { colors } from '@/config/theme';
import type { Stroke } from '@/domain/strokes';
import { PEN, type InkProps } from './pad';

const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; box-shadow: none; background: transparent;
  }
  .m-signature-pad--footer, img { display: none; }`;

/** The surface that takes the pen. `nestedScrollEnabled` keeps Android's scroll views from taking a stroke. */
export function Ink({ onStrokes }: InkProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvas}
      {...PEN}
      penColor={colors.ink.DEFAULT}
      nestedScrollEnabled
      webStyle={BARE_CANVAS}
      webviewContainerStyle={{ backgroundColor: 'transparent' }}
      onEnd={() => canvas.current?.getData()}
      onGetData={(json) => onStrokes(JSON.parse(json) as Stroke[])}
    />
  );
}
