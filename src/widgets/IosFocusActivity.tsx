import { HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  scaleEffect,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';

import type { FocusActivityProps } from './focusActivityProps';

/**
 * The Lock Screen and Dynamic Island layouts. Babel replaces this function with its source text,
 * which the widget extension evaluates with `@expo/ui` as its only globals.
 */
export function IosFocusActivity(props: FocusActivityProps): LiveActivityLayout {
  'widget';
  const { title, subtitle, color, timerStartTime, pauseTime, targetTime } = props;
  const colors = {
    background: '#171F1C',
    text: '#EEF3F0',
    textMuted: '#9AA8A2',
    track: '#FFFFFF14',
  };
  // The native timer stops at the end of its interval, and must keep running past the target.
  const maxTimerMs = 7 * 24 * 60 * 60 * 1000;
  const isPaused = pauseTime !== undefined;
  const symbolName = isPaused ? 'pause.fill' : props.symbolName;

  // A timer text takes all the width that it is offered, so it needs a fixed frame.
  const renderTimer = (size: number, width: number) => (
    <Text
      timerInterval={{
        lower: new Date(timerStartTime),
        upper: new Date(timerStartTime + maxTimerMs),
      }}
      countsDown={false}
      pauseTime={isPaused ? new Date(pauseTime) : undefined}
      modifiers={[
        font({ size, weight: 'bold' }),
        monospacedDigit(),
        foregroundStyle(isPaused ? colors.textMuted : colors.text),
        multilineTextAlignment('trailing'),
        lineLimit(1),
        minimumScaleFactor(0.6),
        frame({ width, alignment: 'trailing' }),
      ]}
    />
  );

  const renderSymbol = () => (
    <Image
      systemName={symbolName}
      size={15}
      color={color}
      modifiers={[accessibilityLabel(title)]}
    />
  );

  const renderTile = () => (
    <ZStack
      modifiers={[
        frame({ width: 40, height: 40 }),
        background(color),
        clipShape('roundedRectangle', 13),
        accessibilityHidden(),
      ]}
    >
      <Image systemName={symbolName} size={17} color="#FFFFFF" />
    </ZStack>
  );

  const renderTitles = () => (
    <VStack alignment="leading" spacing={1} modifiers={[lineLimit(1)]}>
      <Text modifiers={[font({ size: 17, weight: 'bold' }), foregroundStyle(colors.text)]}>
        {title}
      </Text>
      <Text modifiers={[font({ size: 13, weight: 'medium' }), foregroundStyle(colors.textMuted)]}>
        {subtitle}
      </Text>
    </VStack>
  );

  const renderProgress = () => {
    if (targetTime === undefined) return undefined;
    const modifiers = [
      progressViewStyle('linear'),
      labelsHidden(),
      tint(color),
      scaleEffect({ x: 1, y: 2 }),
      frame({ height: 8 }),
      background(colors.track),
      clipShape('capsule'),
    ];
    // A timer progress view cannot pause.
    if (isPaused) {
      const progress = (pauseTime - timerStartTime) / (targetTime - timerStartTime);
      return <ProgressView value={Math.min(progress, 1)} modifiers={modifiers} />;
    }
    return (
      <ProgressView
        timerInterval={{ lower: new Date(timerStartTime), upper: new Date(targetTime) }}
        countsDown={false}
        modifiers={modifiers}
      />
    );
  };

  return {
    banner: (
      <VStack
        spacing={12}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}
      >
        <HStack spacing={12}>
          {renderTile()}
          {renderTitles()}
          <Spacer minLength={0} />
          {renderTimer(30, 112)}
        </HStack>
        {renderProgress()}
      </VStack>
    ),
    // The Apple Watch Smart Stack and CarPlay.
    bannerSmall: (
      <VStack
        spacing={8}
        modifiers={[padding({ all: 10 }), activityBackgroundTint(colors.background)]}
      >
        <HStack spacing={6}>
          {renderSymbol()}
          <Spacer minLength={0} />
          {renderTimer(24, 96)}
        </HStack>
        {renderProgress()}
      </VStack>
    ),
    compactLeading: renderSymbol(),
    compactTrailing: renderTimer(14, 48),
    minimal: renderSymbol(),
    expandedLeading: <HStack modifiers={[padding({ leading: 4 })]}>{renderTile()}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 4 })]}>{renderTimer(30, 96)}</HStack>,
    expandedBottom: (
      <VStack spacing={10} modifiers={[padding({ horizontal: 4, bottom: 4 })]}>
        <HStack>
          {renderTitles()}
          <Spacer minLength={0} />
        </HStack>
        {renderProgress()}
      </VStack>
    ),
  };
}
