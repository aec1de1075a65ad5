import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';

import focusContent from './__fixtures__/focusContent.json';
import snapshot from './__fixtures__/snapshot.json';
import { APP_NAME, OVERVIEW_URL, WIDGET_COLORS } from './constants';
import { getFocusActivityProps } from './focusActivityProps';
import { IosFocusActivity } from './IosFocusActivity';
import { IosWidget } from './IosWidget';

/** Evaluates the source text of a layout as the extension does: with no module scope. */
function evaluateLayout(source, props, environment = {}) {
  const createNode = (type, nodeProps) => ({ type, props: nodeProps });
  const globals = {
    ...Object.fromEntries(Object.keys(swiftUi).map((name) => [name, name])),
    ...modifiers,
    _jsx: createNode,
    _jsxs: createNode,
    _jsxDEV: createNode,
    _jsxFileName: 'widget',
  };
  return runInNewContext(`(${source})`, globals)(JSON.parse(JSON.stringify(props)), environment);
}

function findNodes(node, type) {
  if (!node?.type) return [];
  const descendants = [node.props.children].flat().flatMap((child) => findNodes(child, type));
  return node.type === type ? [node.props, ...descendants] : descendants;
}

function getTexts(node) {
  return findNodes(node, 'Text').flatMap((props) => props.children ?? []);
}

describe('widget', () => {
  const widgetContentMargins = { top: 16, bottom: 16, leading: 16, trailing: 16 };
  const families = ['systemSmall', 'systemMedium'];
  const renderWidget = (widgetFamily, props) =>
    evaluateLayout(IosWidget, props, { widgetFamily, widgetContentMargins });

  test('shows the weekly free hours in the small size', () => {
    expect(getTexts(renderWidget('systemSmall', snapshot))).toEqual(['Free per week', '31.5', 'h']);
  });

  test('shows both day types, the week and the goal in the medium size', () => {
    expect(getTexts(renderWidget('systemMedium', snapshot)).join('|')).toBe(
      'Weekday|3 h 30 min|Weekend day|7 h|Week|31.5 h|Goal 35 h|3.5 h to go',
    );
  });

  test.each(families)('%s shows the goal progress', (family) => {
    expect(findNodes(renderWidget(family, snapshot), 'ProgressView')).toMatchObject([
      { value: 0.9 },
    ]);
  });

  test.each(families)('%s replaces the progress bar with a label without a goal', (family) => {
    const text = { ...snapshot.text, goalLabel: 'No weekly goal', goalStatus: '' };

    const widget = renderWidget(family, { ...snapshot, goalH: 0, text });

    expect(findNodes(widget, 'ProgressView')).toEqual([]);
    expect(getTexts(widget).at(-1)).toBe('No weekly goal');
  });

  test.each(families)('%s shows only the empty message without a plan', (family) => {
    const widget = renderWidget(family, { ...snapshot, hasPlan: false });

    expect(getTexts(widget)).toEqual(['Describe a typical day']);
  });

  test.each(families)('%s shows the app name before the first update', (family) => {
    expect(getTexts(renderWidget(family, {}))).toEqual([APP_NAME]);
  });

  test('opens the Overview', () => {
    expect(renderWidget('systemSmall', snapshot).props.modifiers).toContainEqual(
      modifiers.widgetURL(OVERVIEW_URL),
    );
  });

  test.each(Object.entries(WIDGET_COLORS))('uses the shared %s colour', (_name, color) => {
    expect(JSON.stringify(renderWidget('systemMedium', snapshot))).toContain(`"${color}"`);
  });

  test('sets a container background on iOS 17 and later', () => {
    expect(renderWidget('systemSmall', snapshot).props.modifiers).toContainEqual(
      modifiers.containerBackground('#0C3B30', 'widget'),
    );
  });

  test('draws its own margins and background on iOS 16', () => {
    const widget = evaluateLayout(IosWidget, snapshot, { widgetFamily: 'systemSmall' });

    expect(widget.props.modifiers).toEqual(
      expect.arrayContaining([modifiers.padding({ all: 16 }), modifiers.background('#0C3B30')]),
    );
  });
});

describe('live activity', () => {
  const renderActivity = (overrides = {}) =>
    evaluateLayout(IosFocusActivity, getFocusActivityProps({ ...focusContent, ...overrides }));
  const findTimer = (node) => findNodes(node, 'Text').find((props) => props.timerInterval);
  const paused = { state: 'paused', pausedAt: 1_600_000 };

  test.each(['banner', 'expandedBottom'])('%s shows the name and the subtitle', (region) => {
    expect(getTexts(renderActivity()[region])).toEqual(['Study', 'Focus · 50 min']);
  });

  test.each(['banner', 'bannerSmall', 'compactLeading', 'minimal', 'expandedLeading'])(
    '%s shows the category icon',
    (region) => {
      expect(findNodes(renderActivity()[region], 'Image')).toMatchObject([
        { systemName: 'graduationcap.fill' },
      ]);
    },
  );

  test.each(['banner', 'bannerSmall', 'compactTrailing', 'expandedTrailing'])(
    '%s counts up from the start shifted by the paused time',
    (region) => {
      const timer = findTimer(renderActivity({ pausedMs: 60_000 })[region]);

      expect(timer).toMatchObject({ countsDown: false, pauseTime: undefined });
      expect(timer.timerInterval.lower.getTime()).toBe(1_060_000);
    },
  );

  test('keeps counting past the target', () => {
    const { lower, upper } = findTimer(renderActivity().banner).timerInterval;

    expect(upper - lower).toBeGreaterThan(24 * 3_600_000);
  });

  test('fills the progress bar natively until the target', () => {
    const [progress] = findNodes(renderActivity({ pausedMs: 60_000 }).banner, 'ProgressView');

    expect(progress.timerInterval.upper.getTime()).toBe(4_060_000);
  });

  test('has no progress bar without a target', () => {
    expect(findNodes(renderActivity({ targetMinutes: null }).banner, 'ProgressView')).toEqual([]);
  });

  test('stops the timer while paused', () => {
    expect(findTimer(renderActivity(paused).banner).pauseTime.getTime()).toBe(1_600_000);
  });

  test('shows zero for a pause that precedes the start', () => {
    const { banner } = renderActivity({ ...paused, pausedAt: 5 });

    expect(findTimer(banner).pauseTime.getTime()).toBe(1_000_000);
  });

  test.each([
    [1_600_000, 0.2],
    [9_000_000, 1],
  ])('shows a fixed progress when paused at %d', (pausedAt, expectedValue) => {
    const { banner } = renderActivity({ ...paused, pausedAt });

    expect(findNodes(banner, 'ProgressView')).toMatchObject([{ value: expectedValue }]);
  });

  test('shows a pause icon while paused', () => {
    expect(renderActivity(paused).minimal.props.systemName).toBe('pause.fill');
  });

  test('shows a timer icon without a category', () => {
    expect(renderActivity({ category: null }).minimal.props.systemName).toBe('timer');
  });
});
