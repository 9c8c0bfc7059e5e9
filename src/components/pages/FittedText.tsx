import { fitTextSize, type TextStyle } from '@paraph/domain/rules/fieldText';
import type { Size } from '@paraph/domain/rules/ink';
import { type ReactNode, useState } from 'react';
import { Text, View } from 'react-native';

const SAMPLE_LETTERS = 120;
const SAMPLE_SIZE = 20;
const RULER = { width: 2 * SAMPLE_LETTERS * SAMPLE_SIZE, opacity: 0 };

/** How many lines a text takes if a line holds this many letters. */
function countLines(text: string, lineLength: number): number {
  let lines = 0;
  for (const paragraph of text.split('\n')) {
    let used = Infinity;
    for (const { length } of paragraph.split(' ')) {
      used += 1 + length;
      if (used > lineLength) {
        lines += Math.max(1, Math.ceil(length / lineLength));
        used = length % lineLength;
      }
    }
  }
  return lines;
}

interface FittedTextProps {
  text: string;
  setting: TextStyle;
  fontFamily: string;
  /** In points. */
  size: Size;
  magnification: number;
}

/**
 * Text set as the seal will set it. The phone measures only what it lays out,
 * so an unseen sample gives the average letter. Where lines break otherwise
 * than that predicts, the platform shrinks the text a little more.
 */
export function FittedText({
  text,
  setting,
  fontFamily,
  size,
  magnification,
}: FittedTextProps): ReactNode {
  const sample = text.slice(0, SAMPLE_LETTERS).replace(/\s/g, ' ');
  const [sampleWidth, setSampleWidth] = useState(
    (sample.length * SAMPLE_SIZE) / 2,
  );
  // One is added, because the measured width may have been rounded down.
  const letterWidth = (sampleWidth + 1) / SAMPLE_SIZE / (sample.length || 1);
  const fontSize =
    fitTextSize(setting, size, (tried, width) =>
      countLines(text, width / (tried * letterWidth)),
    ) ?? setting.minSize;
  const room = Math.floor(size.height / (fontSize * setting.lineHeight));

  return (
    <View
      pointerEvents='none'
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
      <View aria-hidden className='absolute inset-0 overflow-hidden'>
        <View className='flex-row' style={RULER}>
          <Text
            allowFontScaling={false}
            style={{ fontFamily, fontSize: SAMPLE_SIZE }}
            onLayout={event => setSampleWidth(event.nativeEvent.layout.width)}>
            {sample}
          </Text>
        </View>
      </View>
    </View>
  );
}
