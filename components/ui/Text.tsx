import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const variants = {
  body: 'type-body',
  strong: 'type-strong',
  soft: 'type-soft',
  label: 'type-label',
  caption: 'type-caption',
  subheading: 'type-subheading',
  heading: 'type-heading',
  title: 'type-title',
  figure: 'type-figure',
};

interface Props extends TextProps {
  variant?: keyof typeof variants;
  /** Makes it a heading of this level for screen readers. The page's title is level 1. */
  level?: 1 | 2 | 3;
}

/** All text. `className` overrides the variant's colour, size, weight or alignment. */
export function Text({ variant = 'body', level, className = '', ...rest }: Props): ReactElement {
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  return <NativeText className={`${variants[variant]} ${className}`} {...heading} {...rest} />;
}
