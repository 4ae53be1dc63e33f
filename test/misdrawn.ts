import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const isHost = (node) => typeof node.type === 'string';
const hostParent = ({ parent }) => (!parent || isHost(parent) ? parent : hostParent(parent));
const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const isText = (node) => ['Text', 'TextInput'].includes(node.type);
const isInsideText = (node) => node !== null && (isText(node) || isInsideText(hostParent(node)));

/** What a browser forgives and a phone does not. */
const FAULTS = {
  'classes that style nothing': ({ props }) => Boolean(props.className),
  'text outside a Text': (node) =>
    !isInsideText(node) && node.children.some((child) => typeof child === 'string'),
  'a weight that makes Android drop the font': (_, { fontFamily, fontWeight = 'normal' }) =>
    Boolean(fontFamily) &&
    !['System', 'sans-serif', 'sans-serif-medium'].includes(fontFamily) &&
    !['normal', '400'].includes(fontWeight),
  'a line too low for its letters': (_, { lineHeight, fontSize }) => lineHeight < fontSize * 1.09,
  'a control that TalkBack reads in two parts': (node) =>
    node.props.accessible &&
    node.props.role === 'button' &&
    node.findAll((inner) => inner !== node && isHost(inner) && inner.props.accessible).length > 0,
};

export function misdrawn() {
  return screen.UNSAFE_root.findAll(isHost).flatMap((node) => {
    const style = StyleSheet.flatten(node.props.style) ?? {};
    return Object.entries(FAULTS)
      .filter(([, has]) => has(node, style))
      .map(([fault]) => `${fault}: ${node.type} "${textOf(node).slice(0, 60)}"`);
  });
}
