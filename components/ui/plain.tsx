import type { ReactElement, ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

// The few elements that the panel's rows are made of. A keystroke draws a screenful of rows anew, which
// in a browser is several times faster with its own elements than with react-native-web's.

export type DataSet = Record<string, string | number | boolean>;

export interface BoxProps {
  className: string;
  role?: 'cell';
  'aria-hidden'?: boolean;
  dataSet?: DataSet;
  style?: { backgroundColor: string; borderColor?: string };
  children?: ReactNode;
}

export interface PressProps {
  className: string;
  'aria-label'?: string;
  'aria-current'?: boolean;
  'aria-expanded'?: boolean;
  'aria-pressed'?: boolean;
  tabIndex?: 0 | -1;
  dataSet?: DataSet;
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
  style?: { color: string };
  children: string;
}

export const Box = (props: BoxProps): ReactElement => <View {...props} />;

export const Press = (props: PressProps): ReactElement => <Pressable role="button" {...props} />;

export const Line = ({ onHeight, ...props }: LineProps): ReactElement => (
  <Pressable
    accessible={false}
    onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    {...props}
  />
);

export const Words = (props: WordsProps): ReactElement => <Text {...props} />;
