// Fabric's UI manager: it keeps the tree of native views, and lays nothing out.
/* global commands */

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 360, height: 720 },
  insets: { top: 24, right: 0, bottom: 24, left: 0 },
};

const fibers = new Map();
let shownViews = [];
let dispatchEvent;

const clone = (view, props, children) => ({ ...view, props: { ...view.props, ...props }, children });

globalThis.__nativeComponentRegistry__hasComponent = () => true;
globalThis.RN$LegacyInterop_UIManager_getConstants = () => ({ ViewManagerNames: [] });
globalThis.RN$LegacyInterop_UIManager_getConstantsForViewManager = () => ({ NativeProps: {} });
globalThis.RN$LegacyInterop_UIManager_getDefaultEventTypes = () => ({});
globalThis.nativeFabricUIManager = {
  createNode(tag, type, _root, props, fiber) {
    const view = { tag, type, props: { ...props }, children: [] };
    fibers.set(tag, fiber);
    if (type === 'RNCSafeAreaProvider') setTimeout(() => send(view, 'topInsetsChange', SAFE_AREA));
    if (type === 'RNCWebView') setTimeout(() => send(view, 'topLoadingFinish', { url: null }));
    // Charts draw once they know their width.
    if (props?.onLayout) setTimeout(() => send(view, 'topLayout', { layout: SAFE_AREA.frame }));
    return view;
  },
  cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
  cloneNodeWithNewChildren: (view) => clone(view, {}, []),
  cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
  appendChild: (view, child) => view.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (views, child) => views.push(child),
  completeRoot: (_root, views) => (shownViews = views),
  registerEventHandler: (handler) => (dispatchEvent = handler),
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
  unstable_getCurrentEventPriority: () => 0,
  ...Object.fromEntries(
    ['dispatchCommand', 'measure', 'measureInWindow', 'measureLayout', 'sendAccessibilityEvent', 'setNativeProps']
      .concat('setIsJSResponder', 'findShadowNodeByTag_DEPRECATED')
      .map((name) => [name, () => {}]),
  ),
};

/** Leaves out the screens and tabs that lie behind others. */
function inFront(views) {
  return views
    .filter(({ props }) => props.activityState !== 0 && props.importantForAccessibility !== 'no-hide-descendants')
    .flatMap((view) => [view, ...inFront(view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children)]);
}

const textOf = (view) => view.props.text ?? view.children.map(textOf).join('');
const nameOf = (view) => view.props.accessibilityLabel ?? textOf(view);

function send(view, event, details) {
  dispatchEvent(fibers.get(view.tag), event, { target: view.tag, ...details });
}

function find(isWanted, name) {
  const view = inFront(shownViews).filter((each) => isWanted(each) && nameOf(each).includes(name))[0];
  if (!view) throw new Error(`Nothing on screen is called ${name}`);
  return view;
}

const isField = ({ type }) => type === 'AndroidTextInput';

Object.assign(commands, {
  start: () => globalThis.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true }),
  look() {
    const views = inFront(shownViews);
    return {
      screen: views.filter(({ props }) => props.screenId).at(-1)?.props.screenId,
      texts: views.filter(({ type }) => type === 'RCTText').map(textOf),
      labels: views.flatMap(({ props }) => props.accessibilityLabel ?? []),
      fields: views.filter(isField).map(({ props }) => props),
    };
  },
  press: (name) =>
    send(
      find((view) => view.props.focusable && view.props.accessible && !isField(view), name),
      'topClick',
    ),
  type: (name, text) => send(find(isField, name), 'topChange', { text, eventCount: 1 }),
});
