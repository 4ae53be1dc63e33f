import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui';
import { colors, sizes } from '@/constants/theme';

import { NameText } from './NameText';

const GAP = 3;
const FITS_ONE_LINE = 9;

interface KeyOption<Value> {
  value: Value;
  label: string;
}

interface ChoiceKeysProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly KeyOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** The keys in a row, where there is room for them. */
  columns?: number;
  /** The ground when checked. */
  color?: string;
  /** In a key of the least height. It grows with `keySize`. */
  textSize?: number;
  keySize?: number;
  disabled?: boolean;
  /** Takes the place of one more key. */
  children?: ReactNode;
}

/** Two lines, parted between a pair's names or else between words: text that wraps splits a word. */
function linesOf(label: string): string[] {
  if (label.length <= FITS_ONE_LINE) return [label];
  const parts = /^(.+)( & .+)$/.exec(label) ?? /^(\S+)(?! \(\d+\)$)( .+)$/.exec(label);
  return parts ? parts.slice(1) : [label];
}

/** One of several options, as keys of equal size that no name or text size moves. */
export function ChoiceKeys<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columns = options.length,
  color = colors.primary.DEFAULT,
  textSize = 14,
  keySize = sizes.touch,
  disabled,
  children,
}: ChoiceKeysProps<Value>): ReactElement {
  const fontSize = Math.round((textSize * keySize) / sizes.touch);
  const cell = [styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` as const }];
  return (
    <View role="radiogroup" aria-label={label} style={styles.keys}>
      {options.map((option) => {
        const checked = option.value === value;
        const ink = checked ? colors.surface : colors.chip.ink;
        return (
          <View key={option.value} style={cell}>
            <Pressable
              role="radio"
              aria-label={option.label}
              aria-checked={checked}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              className="items-center justify-center rounded-[12px] px-[4px] active:opacity-70"
              style={{ height: keySize, backgroundColor: checked ? color : colors.chip.DEFAULT }}
            >
              {linesOf(option.label).map((line, index) => (
                <NameText
                  key={index}
                  name={line}
                  variant="label"
                  maxFontSizeMultiplier={1.2}
                  style={[styles.line, { color: ink, fontSize, lineHeight: fontSize * 1.25 }]}
                />
              ))}
            </Pressable>
          </View>
        );
      })}
      {children && <View style={cell}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { minWidth: sizes.touch + GAP, padding: GAP / 2 },
  line: { maxWidth: '100%' },
});
