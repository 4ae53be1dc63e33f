import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Pressable, Text } from '@/components/ui';
import { colors } from '@/constants/theme';

import { Labelled, type LabelledProps } from './Labelled';
import { NameText } from './NameText';

interface Option<Value> {
  value: Value;
  label: string;
}

interface ChoiceProps<Value> extends LabelledProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of a few short options, side by side. */
export function Segmented<Value extends string | number>({
  options,
  value,
  onChange,
  ...labelled
}: ChoiceProps<Value>): ReactElement {
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} className="flex-row rounded-xl bg-chip">
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(option.value)}
              className="min-h-12 flex-1 rounded-xl p-1 active:opacity-70"
            >
              <View
                className={`grow justify-center rounded-lg px-1 ${checked ? 'bg-primary' : 'bg-transparent'}`}
              >
                <Text
                  variant="label"
                  className={`text-center ${checked ? 'text-white' : 'text-chip-ink'}`}
                >
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Labelled>
  );
}

interface ChipProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  checked: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** The ground when checked. */
  color?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  detail,
  checked,
  onPress,
  role = 'checkbox',
  color = colors.primary.DEFAULT,
  disabled,
}: ChipProps): ReactElement {
  const ink = checked ? 'text-white' : 'text-chip-ink';
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-full px-4 active:opacity-70 ${disabled ? 'opacity-40' : 'opacity-100'}`}
      style={{ backgroundColor: checked ? color : colors.chip.DEFAULT }}
    >
      {role === 'checkbox' && (
        <Icon
          name={checked ? 'check' : 'add'}
          size={18}
          color={checked ? colors.surface : colors.chip.ink}
        />
      )}
      <View className="shrink">
        <NameText name={label} variant="label" className={ink} />
        {detail ? <Text className={`text-xs ${ink}`}>{detail}</Text> : null}
      </View>
    </Pressable>
  );
}

/** One of any number of options, or none yet, as chips that wrap. */
export function ChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  color,
  ...labelled
}: ChoiceProps<Value> & { color?: string }): ReactElement {
  return (
    <Labelled {...labelled}>
      <View role="radiogroup" aria-label={labelled.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            color={color}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}
