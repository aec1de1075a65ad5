import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  progressViewStyle,
  scaleEffect,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetSnapshot, WidgetText } from '@/domain/widgetSnapshot';

/**
 * The small and the medium widget. Babel replaces this function with its source text, which the
 * widget extension evaluates with `@expo/ui` as its only globals. It therefore repeats the values
 * of `constants.ts`. `snapshot` is `{}` in the system's placeholder and before the first update.
 */
export function IosWidget(snapshot: Partial<WidgetSnapshot>, environment: WidgetEnvironment) {
  'widget';
  const colors = {
    background: '#0C3B30',
    text: '#FFFFFF',
    textMuted: '#A9D3C5',
    freeTime: '#2BD9A0',
    track: '#FFFFFF24',
  };
  const hasGoal = Boolean(snapshot.goalH);

  const renderText = (
    value: string,
    size: number,
    weight: 'medium' | 'semibold' | 'bold' | 'heavy',
    color: string,
    lineCount?: number,
  ) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(lineCount ?? 1),
        minimumScaleFactor(0.6),
      ]}
    >
      {value}
    </Text>
  );

  const renderGoalProgress = () => (
    <ProgressView
      value={snapshot.goalProgress}
      modifiers={[
        progressViewStyle('linear'),
        tint(colors.freeTime),
        scaleEffect({ x: 1, y: 2 }),
        frame({ height: 8 }),
        background(colors.track),
        clipShape('capsule'),
      ]}
    />
  );

  const renderFigure = (label: string, value: string, color: string) => (
    <VStack alignment="leading" spacing={3} modifiers={[accessibilityElement('combine')]}>
      {renderText(label, 13, 'medium', colors.textMuted)}
      {renderText(value, 22, 'heavy', color)}
    </VStack>
  );

  const renderMessage = (message: string) => (
    <VStack alignment="leading" spacing={0}>
      <Image
        systemName="chart.pie.fill"
        size={28}
        color={colors.freeTime}
        modifiers={[accessibilityHidden()]}
      />
      <Spacer minLength={8} />
      {renderText(message, 15, 'semibold', colors.text, 4)}
    </VStack>
  );

  const renderSmall = (text: WidgetText) => (
    <VStack alignment="leading" spacing={0}>
      {renderText(text.title, 13, 'semibold', colors.textMuted, 2)}
      <Spacer />
      <HStack
        alignment="firstTextBaseline"
        spacing={2}
        modifiers={[accessibilityElement('combine')]}
      >
        {renderText(text.weekNumber, 44, 'heavy', colors.text)}
        {renderText(text.hourUnit, 18, 'bold', colors.text)}
      </HStack>
      <Spacer />
      {hasGoal ? renderGoalProgress() : renderText(text.goalLabel, 13, 'medium', colors.textMuted)}
    </VStack>
  );

  const renderMedium = (text: WidgetText) => (
    <VStack alignment="leading" spacing={8}>
      <HStack alignment="top" spacing={0}>
        {renderFigure(text.weekdayLabel, text.weekdayValue, colors.text)}
        <Spacer minLength={10} />
        {renderFigure(text.weekendLabel, text.weekendValue, colors.text)}
        <Spacer minLength={10} />
        {renderFigure(text.weekLabel, text.weekValue, colors.freeTime)}
      </HStack>
      <Spacer />
      {hasGoal && renderGoalProgress()}
      <HStack spacing={0}>
        {renderText(text.goalLabel, 13, 'medium', colors.textMuted)}
        <Spacer minLength={10} />
        {hasGoal && renderText(text.goalStatus, 13, 'bold', colors.text)}
      </HStack>
    </VStack>
  );

  const renderContent = () => {
    if (!snapshot.text) return renderMessage('Free Time Tracker');
    if (!snapshot.hasPlan) return renderMessage(snapshot.text.emptyMessage);
    return environment.widgetFamily === 'systemSmall'
      ? renderSmall(snapshot.text)
      : renderMedium(snapshot.text);
  };

  // iOS 16 has neither content margins nor a container background.
  const hasContainer = environment.widgetContentMargins !== undefined;

  return (
    <VStack
      modifiers={[
        padding({ all: hasContainer ? 0 : 16 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        hasContainer
          ? containerBackground(colors.background, 'widget')
          : background(colors.background),
        widgetURL('freetime:///'),
      ]}
    >
      {renderContent()}
    </VStack>
  );
}
