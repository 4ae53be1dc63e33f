export { AboveKeyboard, useCramped } from './AboveKeyboard';
export { BehindDialogs } from './BehindDialogs';
export { Button, IconButton, type ButtonProps } from './Button';
export { Dialog } from './Dialog';
export { Icon, iconFont, type IconName } from './Icon';
export { Input, type InputProps } from './Input';
export { Switch } from './Switch';
export { Heading, Text } from './Text';
