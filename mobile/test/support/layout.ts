import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { loadYoga, MeasureMode } from 'yoga-layout/load';
import { frames } from './frames';
import { applyStyle } from './yoga-style';

/** Of the font's size. No font is loaded, so text is measured by its length. */
const LETTER_WIDTH = 0.58;
const LINE_HEIGHT = 1.3;
const MOST_PASSES = 5;

const loading = loadYoga();

const isList = ({ type }) => type === 'RCTScrollView';
const isControl = ({ type, props }) => type === 'TextInput' || !!props.onResponderGrant;
const textOf = (element) => (typeof element === 'string' ? element : element.children.map(textOf).join(''));
const viewsIn = ({ children }) =>
  children.flatMap((child) => (typeof child.type === 'string' ? [child] : viewsIn(child)));

/** Jest's ScrollView leaves out the styles that the real one gives itself and its content. */
function styleOf(view, parent) {
  const along = ({ props }) => ({ flexDirection: props.horizontal ? 'row' : 'column' });
  return StyleSheet.flatten([
    isList(view) && { flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...along(view) },
    parent && isList(parent) && [along(parent), parent.props.contentContainerStyle],
    view.props.style,
  ]);
}

function textMeasure(view, { fontSize = 14, lineHeight = fontSize * LINE_HEIGHT }) {
  const { value, placeholder, multiline, numberOfLines } = view.props;
  const length = (value || placeholder || textOf(view)).length * fontSize * LETTER_WIDTH;
  const mostLines = view.type === 'TextInput' && !multiline ? 1 : numberOfLines || Infinity;
  return (room, mode) => {
    const width = mode === MeasureMode.Undefined ? length : Math.min(length, room);
    const lines = Math.ceil(length / Math.max(Math.ceil(width), fontSize)) || 1;
    return { width, height: Math.min(lines, mostLines) * lineHeight };
  };
}

/** Every view on show, with the frame that Yoga gives it in the window. */
function placeViews(Yoga) {
  const config = Yoga.Config.create();
  // React Native keeps all of Yoga's departures from the web's flexbox.
  config.setErrata(Yoga.ERRATA_ALL);
  const nodes = new Map();
  function build(view, parent) {
    const style = styleOf(view, parent);
    const node = Yoga.Node.create(config);
    applyStyle(node, style);
    if (style.display === 'none') return node;
    nodes.set(view, node);
    if (view.type === 'Text' || view.type === 'TextInput') node.setMeasureFunc(textMeasure(view, style));
    else viewsIn(view).forEach((child, index) => node.insertChild(build(child, view), index));
    return node;
  }
  const root = build(screen.root);
  const { width, height } = Dimensions.get('window');
  root.calculateLayout(width, height);
  const placed = [...nodes].map(([view, node]) => {
    const { left: x, top: y, width, height } = node.getComputedLayout();
    return { view, frame: { x, y, width, height } };
  });
  root.freeRecursive();
  config.free();
  return placed;
}

const reported = new WeakMap();

/** Lays the app out, and again for as long as that changes the size of a view that asked to be told. */
async function layOut(passesLeft = MOST_PASSES) {
  const placed = placeViews(await loading);
  for (const { view, frame } of placed) if (view.parent.instance) frames.set(view.parent.instance, frame);
  const sizeOf = ({ width, height }) => `${width}x${height}`;
  const resized = placed.filter(
    ({ view, frame }) => view.props.onLayout && reported.get(view) !== sizeOf(frame),
  );
  if (resized.length === 0 || passesLeft === 0) return placed;
  await act(async () => {
    for (const { view, frame } of resized) {
      reported.set(view, sizeOf(frame));
      view.props.onLayout({ nativeEvent: { layout: frame }, persist() {} });
    }
  });
  return layOut(passesLeft - 1);
}

/** The name and size of each control and list on show. */
export async function measureControls() {
  return (await layOut())
    .filter(({ view }) => isControl(view) || isList(view))
    .map(({ view, frame: { width, height } }) => {
      const label = view.props.accessibilityLabel ?? view.props['aria-label'] ?? textOf(view).slice(0, 60);
      return { name: isList(view) ? `List: ${label}` : label, width, height };
    });
}

/** A browser gives such a one the size of its content, so only a tablet would lose it. */
export const collapsedControls = async () =>
  (await measureControls()).filter(({ width, height }) => !(width > 0 && height > 0));
