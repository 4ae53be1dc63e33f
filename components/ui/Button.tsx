import { createButton } from '@gluestack-ui/core/button/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/constants/theme';
import { useConnection } from '@/stores/connection';

import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

const Base = createButton({ Root: Pressable, Text, Group: View, Spinner: ActivityIndicator, Icon });

const buttonStyle = tva({
  base: 'min-h-12 min-w-12 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2',
  variants: {
    variant: {
      primary: 'bg-primary active:bg-primary-dark',
      outline: 'border border-outline bg-surface active:bg-chip',
      text: 'px-3 active:bg-primary-soft',
      danger: 'bg-danger active:bg-danger-dark',
      dangerOutline: 'border border-outline bg-surface active:bg-danger-soft',
      dark: 'bg-hall-key active:bg-muted',
      offline: 'border border-dashed border-field bg-chip',
    },
    disabled: { true: 'opacity-40', false: 'opacity-100' },
  },
});

const INK = {
  primary: colors.surface,
  outline: colors.ink,
  text: colors.primary.dark,
  danger: colors.surface,
  dangerOutline: colors.danger.DEFAULT,
  dark: colors.surface,
  offline: colors.chip.ink,
} as const;

type PressProps = Pick<
  PressableProps,
  'testID' | 'aria-label' | 'className' | 'style' | 'repeatable'
> & {
  onPress: () => void;
  disabled?: boolean;
};

export interface ButtonProps extends PressProps {
  label: string;
  variant?: Exclude<keyof typeof INK, 'offline'>;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Greys it while offline. A press still tries, since the network may be back, and fails with the reason. */
  needsConnection?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  needsConnection = false,
  disabled = false,
  className,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const offline = useConnection(({ online }) => needsConnection && !online);
  const look = offline ? ({ variant: 'offline', icon: 'cloud-off' } as const) : { variant, icon };
  const color = INK[look.variant];
  return (
    <Base
      aria-busy={busy}
      accessibilityHint={offline ? 'Needs a connection' : undefined}
      isDisabled={disabled}
      onPress={() => busy || onPress()}
      className={buttonStyle({ variant: look.variant, disabled, class: className })}
      {...props}
    >
      {busy && <Base.Spinner aria-hidden color={color} />}
      {look.icon && !busy && <Icon name={look.icon} size={20} color={color} />}
      <Base.Text variant="strong" className="min-w-0 shrink text-center" style={{ color }}>
        {label}
      </Base.Text>
    </Base>
  );
}

const iconButtonStyle = tva({
  base: 'h-12 w-12 items-center justify-center rounded-full active:bg-field/30',
  variants: { disabled: { true: 'opacity-40', false: 'opacity-100' } },
});

interface IconButtonProps extends PressProps {
  icon: IconName;
  label: string;
  color?: string;
}

export function IconButton({
  icon,
  label,
  color,
  disabled = false,
  className,
  onPress,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Base
      aria-label={label}
      isDisabled={disabled}
      onPress={() => onPress()}
      className={iconButtonStyle({ disabled, class: className })}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Base>
  );
}
