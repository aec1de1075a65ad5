import { Text } from '@/ui/Text';

const MAX_FONT_SCALE = 1.1;
const SMALL_CAPTION_STYLE = { fontSize: 11, lineHeight: 14 };

/** The text in the hole of a donut. The hole has a fixed size, so the text shrinks to fit. */
export function DonutCaption({
  value,
  caption,
  isSmall,
}: {
  value: string;
  caption: string;
  isSmall?: boolean;
}) {
  const fitProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
  return (
    <>
      <Text variant={isSmall ? 'bodyStrong' : 'heading'} align="center" {...fitProps}>
        {value}
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        style={isSmall && SMALL_CAPTION_STYLE}
        {...fitProps}
      >
        {caption}
      </Text>
    </>
  );
}
