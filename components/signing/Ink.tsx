import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { colors } from '@/config/theme';
import type { Stroke } from '@/domain/strokes';
import { PEN, type InkProps } from './pad';

const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; box-shadow: none; background: transparent;
  }
  .m-signature-pad--footer, img { display: none; }`;

/** The surface that takes the pen. Android leaves it a stroke for `nestedScrollEnabled`, iOS when told to. */
export function Ink({ within, onStrokes }: InkProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  const allowScroll = (scrollEnabled: boolean) => () => within?.current?.setNativeProps({ scrollEnabled });
  return (
    <View
      className="flex-1"
      onTouchStart={allowScroll(false)}
      onTouchEnd={allowScroll(true)}
      onTouchCancel={allowScroll(true)}
    >
      <SignatureCanvas
        ref={canvas}
        {...PEN}
        penColor={colors.brand.dark}
        nestedScrollEnabled
        webStyle={BARE_CANVAS}
        webviewContainerStyle={{ backgroundColor: 'transparent' }}
        // The system may restart a web view, which then shows an empty pad.
        onLoadEnd={() => onStrokes([])}
        onEnd={() => canvas.current?.getData()}
        onGetData={(json) => onStrokes(JSON.parse(json) as Stroke[])}
      />
    </View>
  );
}
