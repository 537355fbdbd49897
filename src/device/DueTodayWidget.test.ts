import { createWidget } from 'expo-widgets';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import appConfig from '../../app.json';
import { buildWidgetTimeline } from '../features/widget/widgetTimeline';
import { deviceWidget } from './DueTodayWidget';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const BUILD_TIMEOUT_MS = 300_000;
const FAMILIES = ['systemSmall', 'systemMedium', 'systemLarge'];
const ENVIRONMENT = {
  colorScheme: 'light',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};
const [widgetName, layoutSource, placeholder] = createWidget.mock.calls[0];
const nativeWidget = createWidget.mock.results[0].value;
const runtime = vm.createContext({ console });

/** Builds the runtime that the widget extension loads, and evaluates the layout in it. */
beforeAll(() => {
  const directory = mkdtempSync(path.join(tmpdir(), 'solo-crm-widget-'));
  const bundlePath = path.join(directory, 'runtime.js');
  execFileSync(
    process.execPath,
    ['node_modules/expo-widgets/scripts/build-bundle.mjs', '.', 'ios', bundlePath],
    {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
  vm.runInContext(readFileSync(bundlePath, 'utf8'), runtime);
  vm.runInContext(`globalThis.__expoWidgetLayout = (${layoutSource})`, runtime);
  rmSync(directory, { recursive: true });
}, BUILD_TIMEOUT_MS);

/** Returns the timeline of a day with `totalCount` tasks, of which the first is overdue. */
function buildTimeline(totalCount) {
  const tasks = Array.from({ length: Math.min(totalCount, 5) }, (_value, index) => ({
    id: `t${index}`,
    databaseId: 'db',
    title: `Task ${index}`,
    dueAt: index === 0 ? '2027-01-11' : '2027-01-12',
    links: { organization: { name: 'Northwind Tools' } },
  }));
  return buildWidgetTimeline([{ date: '2027-01-12', tasks, totalCount }], {
    databaseName: 'Sales',
    accent: 'teal',
    languageTag: 'en-US',
    now: new Date(2027, 0, 12, 9),
  });
}

const buildContent = (totalCount) => buildTimeline(totalCount)[0].content;

function flattenNodes(node) {
  if (Array.isArray(node)) return node.flatMap(flattenNodes);
  return node?.type ? [node, ...flattenNodes(node.props.children)] : [];
}

function renderWidget(content, widgetFamily, environment = {}) {
  const root = runtime.__expoWidgetRender(content, {
    ...ENVIRONMENT,
    widgetFamily,
    ...environment,
  });
  const listTexts = (node) => flattenNodes(node).flatMap(({ props }) => props.text ?? []);
  return {
    texts: listTexts(root),
    links: flattenNodes(root)
      .filter(({ type }) => type === 'LinkView')
      .map((link) => [link.props.destination, ...listTexts(link)]),
    getModifier: (type) => root.props.modifiers.find(({ $type }) => $type === type),
  };
}

test('the widget has the name that app.json declares', () => {
  const [, options] = appConfig.expo.plugins.find(([name]) => name === 'expo-widgets');

  expect(options.widgets).toMatchObject([{ name: widgetName }]);
});

test('the medium widget links five rows to their tasks', () => {
  expect(renderWidget(buildContent(7), 'systemMedium').links).toEqual([
    ['solocrm://task/db/t0', 'Task 0', 'Yesterday'],
    ['solocrm://task/db/t1', 'Task 1'],
    ['solocrm://task/db/t2', 'Task 2'],
    ['solocrm://task/db/t3', 'Task 3'],
    ['solocrm://task/db/t4', 'Task 4'],
  ]);
});

test('a row of the large widget names the customer', () => {
  expect(renderWidget(buildContent(1), 'systemLarge').links).toEqual([
    ['solocrm://task/db/t0', 'Task 0', 'Northwind Tools', 'Yesterday'],
  ]);
});

test('the small widget as a whole opens its first task', () => {
  const { getModifier } = renderWidget(buildContent(7), 'systemSmall');

  expect(getModifier('widgetURL').url).toBe('solocrm://task/db/t0');
});

test.each([
  ['systemSmall', '+4 more'],
  ['systemMedium', '+2 more'],
  ['systemLarge', '+2 more'],
])('%s counts the tasks that do not fit as "%s"', (family, expectedText) => {
  expect(renderWidget(buildContent(7), family).texts).toContain(expectedText);
});

test.each(FAMILIES)('%s has an empty state', (family) => {
  expect(renderWidget(buildContent(0), family).texts).toContain('Nothing due today.');
});

test.each(FAMILIES)('%s renders before the app has stored a timeline', (family) => {
  expect(renderWidget(placeholder, family).texts).toContain('Open Solo CRM to see your tasks.');
});

test.each([
  ['light', '#FFFFFF'],
  ['dark', '#1A1B20'],
])('the %s background is %s', (colorScheme, color) => {
  const { getModifier } = renderWidget(buildContent(1), 'systemMedium', { colorScheme });

  expect(getModifier('containerBackground').style).toMatchObject({ color });
});

test('the widget adds its own padding where the system has no margins', () => {
  const { getModifier } = renderWidget(buildContent(1), 'systemMedium', {
    widgetContentMargins: undefined,
  });

  expect(getModifier('padding')).toMatchObject({ all: 16 });
});

test('each entry is stored with its date, and its content as props', () => {
  const [entry] = buildTimeline(1);

  deviceWidget.updateTimeline([entry]);

  expect(nativeWidget.updateTimeline).toHaveBeenCalledWith([
    { date: entry.date, props: entry.content },
  ]);
});

test('the timeline holds no null, which a property list cannot store', () => {
  expect(JSON.stringify([buildTimeline(0), buildTimeline(7)])).not.toContain('null');
});
