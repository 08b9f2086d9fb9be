// Fabric's native half: it keeps the tree that React commits, and draws and lays out nothing.
import type { Engine } from './engine';

export const WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const { width, height } = WINDOW;

export interface View {
  tag: number;
  name: string;
  props: Record<string, unknown>;
  children: View[];
  /** React's own record of the view, to which its events go. */
  handle: object;
}

export const flatten = (views: View[], keep = (_view: View) => true): View[] =>
  views.filter(keep).flatMap((view) => [view, ...flatten(view.children, keep)]);

export function createViews({ global, enter, later }: Engine) {
  let roots: View[] = [];
  let dispatch;
  const mountedTags = new Set<number>();
  const send = (view: View, type: string, event = {}) =>
    enter(dispatch, view.handle, type, { target: view.tag, ...event });

  /** Every view is said to fill the window. */
  function announce(view: View) {
    const frame = { x: 0, y: 0, width, height };
    if (view.props.onLayout) send(view, 'topLayout', { layout: frame });
    if (view.name === 'RCTModalHostView') send(view, 'topShow');
    if (view.name === 'RNSScreen') send(view, 'topAppear');
    if (view.name === 'RNCSafeAreaProvider') {
      send(view, 'topInsetsChange', { frame, insets: { top: 0, right: 0, bottom: 0, left: 0 } });
    }
  }

  function commit(_rootTag: number, children: View[]) {
    roots = children;
    for (const view of flatten(roots)) {
      if (!mountedTags.has(view.tag)) later(announce, view);
      mountedTags.add(view.tag);
      // iOS keeps a closed modal mounted until it has slid away.
      if (view.name === 'RCTModalHostView' && view.props.visible === false) {
        later(send, view, 'topDismiss');
      }
    }
  }

  const clone = (view: View, props: object, children: View[]): View => ({
    ...view,
    props: { ...view.props, ...props },
    children: [...children],
  });
  const measures = {
    measure: (_view, report) => report(0, 0, width, height, 0, 0),
    measureInWindow: (_view, report) => report(0, 0, width, height),
    measureLayout: (_view, _parent, _fail, report) => report(0, 0, width, height),
    getBoundingClientRect: () => [0, 0, width, height],
    setNativeProps() {},
  };

  global.__nativeComponentRegistry__hasComponent = () => true;
  global.RN$LegacyInterop_UIManager_getConstants = () => ({});
  global.RN$LegacyInterop_UIManager_getConstantsForViewManager = () => null;
  global.nativeFabricUIManager = {
    ...measures,
    createNode: (tag, name, _rootTag, props, handle) => ({
      ...{ tag, name, handle },
      props: { ...props },
      children: [],
    }),
    cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
    cloneNodeWithNewChildren: (view) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: commit,
    registerEventHandler: (handler) => (dispatch = handler),
    dispatchCommand() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
    configureNextLayoutAnimation() {},
  };

  return {
    roots: () => roots,
    send,
    /** The module behind a view's ref. */
    NativeDOMCxx: { ...measures, linkRootNode: () => ({}), isConnected: () => true },
  };
}

export type Views = ReturnType<typeof createViews>;
