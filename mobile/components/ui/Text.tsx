import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTextScale } from './textScale';

const variants = {
  display: 'text-[28px] leading-[36px] font-bold',
  title: 'text-[22px] leading-[30px] font-bold',
  heading: 'text-[18px] leading-[25px] font-bold',
  subheading: 'text-[16px] leading-[23px] font-semibold',
  prose: 'text-[16px] leading-[24px]',
  body: 'text-[14px] leading-[21px]',
  label: 'text-[14px] leading-[20px] font-semibold',
  caption: 'text-[12px] leading-[17px]',
  tag: 'text-[12px] leading-[17px] font-semibold',
};

/** What is large already grows less, as the system's own titles do. */
const maxScales: Partial<Record<keyof typeof variants, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.7,
};

const tones = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  success: 'text-success',
  warning: 'text-warning',
  caution: 'text-caution',
  danger: 'text-danger',
  'on-primary': 'text-on-primary',
};

export type TextTone = keyof typeof tones;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
}

/** All text. `variant` sets its size and `tone` its colour; `className` is for layout. */
export function Text({
  variant = 'body',
  tone = 'ink',
  className,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactElement {
  const scale = useTextScale(maxFontSizeMultiplier ?? maxScales[variant]);
  return (
    <NativeText className={clsx(variants[variant], tones[tone], className)} {...scale} {...props} />
  );
}
