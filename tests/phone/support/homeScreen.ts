/** Reads the widget from what each platform's native module was last handed. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

import { device, isIos } from './phoneApp';

const LIBRARY = 'node_modules/expo-widgets';
let runtime;

/** The script that the widget extension runs its layouts in, built as Xcode's build phase builds it. */
function iosRuntime() {
  if (runtime) return runtime;
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [`${LIBRARY}/scripts/build-bundle.mjs`], { env, stdio: 'pipe' });
  runtime = createContext();
  runInContext(readFileSync(`${LIBRARY}/bundle/build/ExpoWidgets.bundle`, 'utf8'), runtime);
  return runtime;
}

export function drawOnIos(props, colorScheme = 'light') {
  const context = iosRuntime();
  context.__expoWidgetLayout = runInContext(`(${device.widget.layout})`, context);
  return JSON.parse(JSON.stringify(context.__expoWidgetRender(props, { colorScheme })));
}

const childrenOf = (node) => [node.children ?? node.props.children ?? []].flat().filter(Boolean);
const nodesOf = (node) => [node, ...childrenOf(node).flatMap(nodesOf)];
const linkOf = ({ props }) =>
  props.clickAction === 'OPEN_URI' ? props.clickActionData.uri : props.destination;
const textsOf = (node) => nodesOf(node).flatMap(({ props }) => props.text ?? []);

export function homeScreen(look = 'light') {
  const tree = isIos ? drawOnIos(device.widget.props, look) : device.widget[look];
  const [header, ...rows] = childrenOf(tree)
    .filter(linkOf)
    .map((node) => ({ link: linkOf(node), texts: textsOf(node) }));
  return {
    tree,
    nodes: nodesOf(tree),
    texts: textsOf(tree),
    header,
    rows,
    names: rows.map(({ texts }) => texts[0]),
  };
}
