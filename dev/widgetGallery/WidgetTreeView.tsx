import type { CSSProperties, ReactElement } from 'react';

/** The props of the library's primitives that the widgets use. */
interface PrimitiveProps {
  style?: Record<string, string | number>;
  children?: WidgetChildren;
  text?: string;
  maxLines?: number;
  svg?: string;
  image?: string | { uri: string };
  radius?: number;
}

type WidgetChildren = ReactElement | WidgetChildren[];
type WidgetComponent = ((props: PrimitiveProps) => ReactElement) & { __name__?: string };

function toCss(style: PrimitiveProps['style'] = {}): CSSProperties {
  const entries = Object.entries(style).map(([name, value]) => [name, value === 'match_parent' ? '100%' : value]);
  return {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    boxSizing: 'border-box',
    lineHeight: 'normal',
    ...Object.fromEntries(entries),
  };
}

/** Draws a react-native-android-widget tree with HTML. Like the library, it calls components as plain functions. */
export function WidgetTreeView({ tree }: { tree: WidgetChildren | undefined }) {
  if (tree === undefined) return null;
  if (Array.isArray(tree)) return tree.map((child, index) => <WidgetTreeView key={index} tree={child} />);

  const component = tree.type as WidgetComponent;
  const props = tree.props as PrimitiveProps;
  const style = toCss(props.style);
  switch (component.__name__) {
    case 'LinearLayoutWidget':
      return (
        <div style={style}>
          <WidgetTreeView tree={props.children} />
        </div>
      );
    case 'TextWidget':
      return (
        <div
          style={{
            ...style,
            display: '-webkit-box',
            WebkitBoxOrient: 'vertical',
            WebkitLineClamp: props.maxLines,
            overflow: 'hidden',
          }}
        >
          {props.text}
        </div>
      );
    case 'SvgWidget':
      return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(props.svg ?? '')}`} style={style} />;
    case 'ImageWidget':
      return (
        <img
          alt=""
          src={typeof props.image === 'object' ? props.image.uri : props.image}
          style={{ ...style, objectFit: 'cover', borderRadius: props.radius }}
        />
      );
    default:
      return <WidgetTreeView tree={component(props)} />;
  }
}
