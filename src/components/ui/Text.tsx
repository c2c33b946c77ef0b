import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { mergeClassNames } from './class-names';

/** The serif variants are for titles and for everything the storyteller wrote. */
export const getTextClassName = cva('text-foreground', {
  variants: {
    variant: {
      screenTitle: 'font-serif-semibold text-[30px] leading-[38px]',
      heading: 'font-serif-semibold text-[26px] leading-[32px]',
      cardTitle: 'font-serif-semibold text-[19px] leading-[25px]',
      story: 'font-serif text-[17px] leading-[27px]',
      button: 'font-sans-semibold text-[17px] leading-[22px]',
      body: 'font-sans text-[16px] leading-[23px]',
      secondary: 'font-sans text-[14px] leading-[20px] text-muted-foreground',
      label:
        'font-sans-semibold text-[12px] uppercase leading-[16px] tracking-[0.9px] text-muted-foreground',
    },
  },
  defaultVariants: { variant: 'body' },
});

type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>;

export function Text({ variant, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={mergeClassNames(getTextClassName({ variant }), className)}
      {...props}
    />
  );
}
