import { fitTextSize, type TextStyle } from '@paraph/domain/rules/fieldText';
import type { Size } from '@paraph/domain/rules/ink';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

interface FittedTextProps {
  text: string;
  setting: TextStyle;
  fontFamily: string;
  /** The font's average letter, as a fraction of its size. */
  letterWidth: number;
  /** In points. */
  size: Size;
  magnification: number;
}

/**
 * Text set as the seal will set it. The phone cannot measure text before it
 * draws it, so the size is an estimate that the platform shrinks if need be.
 */
export function FittedText({
  text,
  setting,
  fontFamily,
  letterWidth,
  size,
  magnification,
}: FittedTextProps): ReactNode {
  const countLines = (fontSize: number, width: number): number =>
    text
      .split('\n')
      .map(
        ({ length }) =>
          Math.ceil((length * letterWidth * fontSize) / width) || 1,
      )
      .reduce((sum, lines) => sum + lines);
  const fontSize = fitTextSize(setting, size, countLines) ?? setting.minSize;
  const room = Math.floor(size.height / (fontSize * setting.lineHeight));

  return (
    <View
      className='justify-center'
      style={{
        width: size.width * magnification,
        height: size.height * magnification,
        paddingHorizontal: setting.padding * magnification,
      }}>
      <Text
        adjustsFontSizeToFit
        // It is part of the page, which is enlarged by zooming.
        allowFontScaling={false}
        numberOfLines={setting.wraps ? Math.max(1, room) : 1}
        className='text-pen'
        style={{
          fontFamily,
          fontSize: fontSize * magnification,
          lineHeight: fontSize * setting.lineHeight * magnification,
          textAlign: setting.align === 'center' ? 'center' : 'auto',
          includeFontPadding: false,
        }}>
        {text}
      </Text>
    </View>
  );
}
