import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const capitalized = (name) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

const SIZES = /^(flex(Grow|Shrink|Basis)?|aspectRatio|width|height|(min|max)(Width|Height))$/;
const SPACES = /^(margin|padding|border)(Top|Right|Bottom|Left|Start|End|Horizontal|Vertical)?(?:Width)?$/;
const OFFSETS = /^(top|right|bottom|left|start|end)$/;
const GAPS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };
const CHOICES = {
  alignContent: Align,
  alignItems: Align,
  alignSelf: Align,
  display: Display,
  flexDirection: FlexDirection,
  flexWrap: { ...Wrap, Nowrap: Wrap.NoWrap },
  justifyContent: Justify,
  overflow: Overflow,
};

/** Sets on a Yoga node those of a React Native style's properties that bear on layout. */
export function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style)) {
    if (value === undefined || value === null) continue;
    const setter = `set${capitalized(name)}`;
    const [, space, edge = 'All'] = SPACES.exec(name) ?? [];
    if (SIZES.test(name)) node[setter](value);
    else if (space) node[`set${capitalized(space)}`](Edge[edge], value);
    else if (OFFSETS.test(name)) node.setPosition(Edge[capitalized(name)], value);
    else if (name in GAPS) node.setGap(GAPS[name], value);
    else if (name in CHOICES) node[setter](CHOICES[name][capitalized(value)]);
    else if (name === 'position') node.setPositionType(PositionType[capitalized(value)]);
  }
}
