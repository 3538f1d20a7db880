import { useEffect, useRef, type ReactElement } from 'react';
import type { BoxProps, DataSet, LineProps, PressProps, WordsProps } from './plain';

/** React Native's layout defaults, which any other class overrides. */
const VIEW = 'flex min-w-0 [:where(&)]:shrink-0 [:where(&)]:flex-col';

const attributesOf = (dataSet: DataSet | undefined): DataSet | undefined =>
  dataSet && Object.fromEntries(Object.entries(dataSet).map(([name, value]) => [`data-${name}`, value]));

export const Box = ({ className, dataSet, ...props }: BoxProps): ReactElement => (
  <div {...props} {...attributesOf(dataSet)} className={`${VIEW} ${className}`} />
);

export const Press = ({ className, dataSet, onPress, ...props }: PressProps): ReactElement => (
  <button
    type="button"
    {...props}
    {...attributesOf(dataSet)}
    className={`${VIEW} ${className}`}
    onClick={(event) => {
      event.stopPropagation();
      onPress();
    }}
  />
);

export function Line({ className, onPress, onHeight, ...props }: LineProps): ReactElement {
  const ref = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => onHeight(entry?.borderBoxSize[0]?.blockSize ?? 0));
    observer.observe(ref.current!);
    return () => observer.disconnect();
  }, [onHeight]);
  return (
    <div
      ref={ref}
      role="row"
      {...props}
      className={`${VIEW} cursor-pointer ${className}`}
      onClick={onPress}
    />
  );
}

export const Words = ({ className, ...props }: WordsProps): ReactElement => (
  <span dir="auto" {...props} className={`break-words [:where(&)]:min-w-0 ${className}`} />
);
