import type { ReactElement, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

// The few elements that the table's rows are made of. A keystroke draws a screenful of rows anew, which
// in a browser is several times faster with its own elements than with react-native-web's.

export interface BoxProps {
  className: string;
  role?: 'cell';
  color?: string;
  children?: ReactNode;
}

export interface PressProps {
  className: string;
  'aria-label': string;
  'aria-current'?: boolean;
  tabIndex: 0 | -1;
  dataSet?: Record<string, string | number>;
  onPress: () => void;
  children: ReactNode;
}

export interface LineProps {
  className: string;
  'aria-rowindex': number;
  /** For a press beside its buttons. */
  onPress: () => void;
  onHeight: (height: number) => void;
  children: ReactNode;
}

export interface WordsProps {
  className: string;
  children: string;
}

export const Box = ({ color, ...props }: BoxProps): ReactElement => (
  <View {...props} style={color ? { backgroundColor: color } : undefined} />
);

export const Press = (props: PressProps): ReactElement => <Pressable role="button" {...props} />;

export const Line = ({ onHeight, ...props }: LineProps): ReactElement => (
  <Pressable
    accessible={false}
    onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    {...props}
  />
);

export const Words = (props: WordsProps): ReactElement => <Text {...props} />;
