// react-native-android-widget calls components as plain functions, where hooks cannot run.
'use no memo';

import type { ReactElement } from 'react';
import {
  type ColorProp,
  FlexWidget,
  SvgWidget,
  TextWidget,
  type WidgetInfo,
} from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/domain/widgetSnapshot';

import {
  ANDROID_WIDGET_NAMES,
  APP_NAME,
  OVERVIEW_URL,
  WIDGET_COLORS,
  WIDGET_FONTS,
} from './constants';
import { getLogoSvg } from './logo';

const PADDING = 16;
const CAPTION_SIZE = 13;
const FIGURE_SIZE = 22;
const FIGURE_GAP = 10;
const DISPLAY_SIZE = 44;
const UNIT_SIZE = 18;
/** An upper estimate of the mean character width, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.56;
/** Layout weights are integers. */
const TOTAL_WEIGHT = 1000;

const FILL_COLUMN = { width: 'match_parent', height: 'match_parent' } as const;
const FILL_ROW = { width: 'match_parent', flexDirection: 'row' } as const;

interface LabelProps {
  text: string;
  size?: number;
  font?: keyof typeof WIDGET_FONTS;
  color?: ColorProp;
  lineCount?: number;
}

interface LayoutProps {
  snapshot: WidgetSnapshot;
  contentWidth: number;
}

/** The library draws the widget into a bitmap and offers no text measurement. */
function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH;
}

function Label({
  text,
  size = CAPTION_SIZE,
  font = 'medium',
  color = WIDGET_COLORS.textMuted,
  lineCount = 1,
}: LabelProps) {
  return (
    <TextWidget
      text={text}
      maxLines={lineCount}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: size, fontFamily: WIDGET_FONTS[font], color }}
    />
  );
}

function ProgressBar({ progress }: { progress: number }) {
  const filledWeight = Math.round(progress * TOTAL_WEIGHT);
  const bar = { height: 8, borderRadius: 4 };
  return (
    <FlexWidget style={{ ...FILL_ROW, ...bar, backgroundColor: WIDGET_COLORS.track }}>
      <FlexWidget
        style={{ ...bar, width: 0, flex: filledWeight, backgroundColor: WIDGET_COLORS.freeTime }}
      />
      <FlexWidget style={{ width: 0, flex: TOTAL_WEIGHT - filledWeight }} />
    </FlexWidget>
  );
}

function MessageLayout({ message }: { message: string }) {
  return (
    <FlexWidget style={{ ...FILL_COLUMN, justifyContent: 'space-between' }}>
      <SvgWidget svg={getLogoSvg(WIDGET_COLORS.freeTime)} style={{ width: 28, height: 28 }} />
      <Label text={message} size={14} font="bold" color={WIDGET_COLORS.text} lineCount={5} />
    </FlexWidget>
  );
}

function SmallLayout({ snapshot: { text, goalH, goalProgress }, contentWidth }: LayoutProps) {
  const unit = ` ${text.hourUnit}`;
  const figureWidth =
    estimateTextWidth(text.weekNumber, DISPLAY_SIZE) + estimateTextWidth(unit, UNIT_SIZE);
  const scale = Math.min(1, contentWidth / figureWidth);

  return (
    <FlexWidget style={{ ...FILL_COLUMN, justifyContent: 'space-between' }}>
      <Label text={text.title} font="bold" lineCount={2} />
      {/* A horizontal `LinearLayout` aligns the baselines of its text views. */}
      <FlexWidget style={FILL_ROW}>
        <Label
          text={text.weekNumber}
          size={DISPLAY_SIZE * scale}
          font="extraBold"
          color={WIDGET_COLORS.text}
        />
        <Label text={unit} size={UNIT_SIZE * scale} font="bold" color={WIDGET_COLORS.text} />
      </FlexWidget>
      {goalH > 0 ? <ProgressBar progress={goalProgress} /> : <Label text={text.goalLabel} />}
    </FlexWidget>
  );
}

function MediumLayout({ snapshot: { text, goalH, goalProgress }, contentWidth }: LayoutProps) {
  const figures = [
    { label: text.weekdayLabel, value: text.weekdayValue, color: WIDGET_COLORS.text },
    { label: text.weekendLabel, value: text.weekendValue, color: WIDGET_COLORS.text },
    { label: text.weekLabel, value: text.weekValue, color: WIDGET_COLORS.freeTime },
  ];
  const figuresWidth = figures.reduce(
    (totalWidth, { label, value }) =>
      totalWidth +
      Math.max(estimateTextWidth(label, CAPTION_SIZE), estimateTextWidth(value, FIGURE_SIZE)),
    0,
  );
  const scale = Math.min(1, (contentWidth - 2 * FIGURE_GAP) / figuresWidth);

  return (
    <FlexWidget style={{ ...FILL_COLUMN, justifyContent: 'space-between' }}>
      <FlexWidget style={{ ...FILL_ROW, justifyContent: 'space-between' }}>
        {figures.map(({ label, value, color }) => (
          <FlexWidget key={label}>
            <Label text={label} size={CAPTION_SIZE * scale} />
            <Label text={value} size={FIGURE_SIZE * scale} font="extraBold" color={color} />
          </FlexWidget>
        ))}
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent' }}>
        {goalH > 0 && <ProgressBar progress={goalProgress} />}
        <FlexWidget style={{ ...FILL_ROW, justifyContent: 'space-between', marginTop: 8 }}>
          <Label text={text.goalLabel} />
          <Label text={text.goalStatus} font="bold" color={WIDGET_COLORS.text} />
        </FlexWidget>
      </FlexWidget>
    </FlexWidget>
  );
}

/** A screen reader cannot read the bitmap, so the root view has all the text as its label. */
function renderCard(content: ReactElement, labelParts: readonly string[]): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: OVERVIEW_URL }}
      accessibilityLabel={labelParts.filter((part) => part !== '').join(', ')}
      style={{
        ...FILL_COLUMN,
        padding: PADDING,
        borderRadius: 24,
        backgroundColor: WIDGET_COLORS.background,
      }}
    >
      {content}
    </FlexWidget>
  );
}

/** `snapshot` is `null` before the first launch of the app. */
export function renderAndroidWidget(
  { widgetName, width }: WidgetInfo,
  snapshot: WidgetSnapshot | null,
): ReactElement {
  if (!snapshot?.hasPlan) {
    const message = snapshot?.text.emptyMessage ?? APP_NAME;
    return renderCard(<MessageLayout message={message} />, [message]);
  }

  const { text } = snapshot;
  // A launcher can report a width of 0 until it has measured the widget.
  const contentWidth = width > 2 * PADDING ? width - 2 * PADDING : Infinity;
  if (widgetName === ANDROID_WIDGET_NAMES.small) {
    return renderCard(<SmallLayout snapshot={snapshot} contentWidth={contentWidth} />, [
      `${text.title} ${text.weekValue}`,
      text.goalLabel,
      text.goalStatus,
    ]);
  }
  return renderCard(<MediumLayout snapshot={snapshot} contentWidth={contentWidth} />, [
    `${text.weekdayLabel} ${text.weekdayValue}`,
    `${text.weekendLabel} ${text.weekendValue}`,
    `${text.weekLabel} ${text.weekValue}`,
    text.goalLabel,
    text.goalStatus,
  ]);
}
